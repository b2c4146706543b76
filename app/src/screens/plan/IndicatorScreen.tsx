import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DeleteButton,
  DetailRow,
  IconButton,
  ListCard,
  QueryView,
  Screen,
  ScrollBody,
  useIsOnline,
} from '../../components';
import { useDeleteIndicator, useIndicator } from '../../hooks/plan';
import { useHasPermission } from '../../hooks/profile';
import { IndicatorSummaryCard } from './IndicatorSummaryCard';
import { IndicatorValues } from './IndicatorValues';
import { SummarySkeleton } from './SummarySkeleton';

export function IndicatorScreen({ route }: StaticScreenProps<{ indicatorId: string }>) {
  const { indicatorId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canManage = useHasPermission('manage_plan');
  const query = useIndicator(indicatorId);
  const deletion = useDeleteIndicator(indicatorId);
  const indicator = query.data;
  const canEnterValues = canManage && indicator?.source === 'manual';

  return (
    <Screen
      title={indicator?.name ?? t('plan.indicator.title')}
      subtitle={indicator?.goal_title}
      actions={
        canManage &&
        indicator && (
          <IconButton
            icon={Pencil}
            label={t('plan.indicator.edit')}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('IndicatorForm', { goalId: indicator.goal_id, indicator })
            }
          />
        )
      }
      footer={
        canEnterValues && (
          <Button
            icon={Plus}
            label={t('plan.value.add')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('IndicatorValueForm', { indicator })}
          />
        )
      }
    >
      {/* The refetch after a deletion answers 404 just before the screen closes. */}
      <QueryView
        query={deletion.isPending || deletion.isSuccess ? { ...query, error: null } : query}
        skeleton={<SummarySkeleton />}
      >
        {(data) => (
          <ScrollBody onRefresh={query.refetch}>
            <IndicatorSummaryCard indicator={data} />
            {data.source !== 'manual' && (
              <Banner icon={Zap} message={t(`plan.sourceHints.${data.source}`)} />
            )}
            <ListCard>
              {data.owner && (
                <DetailRow label={t('plan.indicator.owner')} value={data.owner.full_name} />
              )}
              <DetailRow
                label={t('plan.indicator.direction')}
                value={t(`plan.directions.${data.direction}`)}
              />
            </ListCard>
            <IndicatorValues indicator={data} isEditable={canEnterValues && isOnline} />
            {canManage && (
              <DeleteButton
                title={t('plan.indicator.deleteTitle')}
                message={t('plan.indicator.deleteMessage')}
                onDelete={deletion.mutateAsync}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
