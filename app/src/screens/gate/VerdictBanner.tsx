import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, type IconComponent } from '../../components';
import { useTheme } from '../../theme';

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleX };

export interface VerdictBannerProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  message: string;
  icon?: IconComponent;
  onDismiss?: () => void;
}

/** Solid and large, so that it reads at arm's length. */
export function VerdictBanner(props: VerdictBannerProps) {
  const { tone, title, message, icon = TONE_ICONS[tone], onDismiss } = props;
  const { t } = useTranslation();
  const { getToneColor } = useTheme();

  return (
    <View
      className="flex-row items-center gap-3 rounded-card px-4 py-3"
      style={{ backgroundColor: getToneColor(tone) }}
    >
      <Icon icon={icon} tone="inverse" size={36} />
      <View accessible role="alert" aria-live="assertive" className="flex-1">
        <Text variant="title" tone="inverse">
          {title}
        </Text>
        <Text tone="inverse">{message}</Text>
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          variant="plain"
          tone="inverse"
          label={t('common.actions.cancel')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
