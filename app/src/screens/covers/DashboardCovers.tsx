import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';

import { Banner, MetricTile } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';

interface CoverTotalsProps {
  totals: Schemas['CoverTotals'];
}

function useOpenDistribution() {
  const navigation = useNavigation();
  // Empty params replace the date that the tab last showed.
  return () => navigation.navigate('CoverDistribution', {});
}

export function CoversTile({ totals }: CoverTotalsProps) {
  const { t } = useTranslation();
  const openDistribution = useOpenDistribution();
  const total = totals.filled_count + totals.open_count + totals.missed_count;

  return (
    <MetricTile
      label={t('covers.inbox.title')}
      icon={Repeat2}
      tone="success"
      value={totals.filled_count}
      detail={t('common.ofTotal', { total })}
      progress={totals.filled_count / total}
      onPress={openDistribution}
    />
  );
}

export function CoverAlerts({ totals }: CoverTotalsProps) {
  const { t } = useTranslation();
  const { formatPeriod, formatClass, formatList } = useFormat();
  const openDistribution = useOpenDistribution();
  const canManage = useHasPermission('manage_covers');
  const { next_open_lesson: lesson, open_count, unacknowledged_count } = totals;

  return (
    <>
      {lesson && (
        <Banner
          tone="danger"
          title={t('covers.dashboard.open', { count: open_count })}
          message={formatList([
            formatPeriod(lesson.period_index),
            formatClass(lesson.school_class),
          ])}
          action={{
            label: t(canManage ? 'covers.dashboard.resolve' : 'covers.dashboard.view'),
            onPress: openDistribution,
          }}
        />
      )}
      {unacknowledged_count > 0 && (
        <Banner
          tone="warning"
          icon={BellRing}
          message={t('covers.dashboard.unacknowledged', { count: unacknowledged_count })}
        />
      )}
    </>
  );
}
