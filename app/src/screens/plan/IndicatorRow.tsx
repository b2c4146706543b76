import { useNavigation } from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Icon, ProgressBar, Text, Touchable } from '../../components';
import type { Indicator } from '../../hooks/plan';
import { formatProgress, formatQuantity, getStatus, STATUS_TONES } from './indicators';

export function IndicatorRow({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, actual, target, unit, progress_percent: percent } = indicator;
  const tone = STATUS_TONES[getStatus(percent)];

  return (
    <Touchable
      className="gap-1.5 py-3"
      onPress={() => navigation.navigate('Indicator', { indicatorId: id })}
    >
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {name}
        </Text>
        <Chip
          tone={tone}
          label={percent === null ? t('plan.statuses.unmeasured') : formatProgress(percent)}
        />
      </View>
      {percent !== null && <ProgressBar progress={percent / 100} label={name} tone={tone} />}
      <View className="flex-row items-center gap-1.5">
        <Text variant="caption" tone="muted" className="flex-1">
          {t(actual === null ? 'plan.indicator.targetOnly' : 'plan.indicator.actualAndTarget', {
            actual: formatQuantity(actual, unit),
            target: formatQuantity(target, unit),
          })}
        </Text>
        {indicator.direction === 'lower' && (
          <Icon icon={TrendingDown} tone="muted" size={16} mirrored />
        )}
        {indicator.source !== 'manual' && (
          <>
            <Icon icon={Zap} tone="muted" size={14} />
            <Text variant="micro" tone="muted">
              {t('plan.indicator.computed')}
            </Text>
          </>
        )}
      </View>
    </Touchable>
  );
}
