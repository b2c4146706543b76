import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ListSkeleton, QueryView, ScrollBody, Skeleton } from '../../components';
import { useDashboard } from '../../hooks/dashboard';
import { useProfile } from '../../hooks/profile';
import { radii } from '../../theme';
import { useFormat, useToday } from '../../utils';
import { CoverAlerts, CoversTile } from '../covers/DashboardCovers';
import { HomeLayout } from '../home/HomeLayout';
import { QuickActions } from '../home/QuickActions';
import { AttendanceCard } from './AttendanceCard';
import { NoSchoolBanner } from './NoSchoolBanner';
import { OutOfClassSection } from './OutOfClassSection';
import { SheetsChartCard } from './SheetsChartCard';
import { SheetsTile } from './SheetsTile';

const skeleton = (
  <>
    <Skeleton height={196} radius={radii.hero} />
    <View className="flex-row justify-between">
      <Skeleton height={92} width="48%" />
      <Skeleton height={92} width="48%" />
    </View>
    <ListSkeleton rowCount={4} />
  </>
);

export function DashboardScreen() {
  const { t } = useTranslation();
  const { formatPeriod, formatFullDate } = useFormat();
  const { school } = useProfile();
  const today = useToday();
  const query = useDashboard();
  const periodIndex = query.data?.current_period_index;

  return (
    <HomeLayout title={school.name} detail={periodIndex ? formatPeriod(periodIndex) : undefined}>
      <QueryView query={query} skeleton={skeleton}>
        {(dashboard) => (
          <ScrollBody onRefresh={query.refetch}>
            {dashboard.date !== today && (
              <Banner
                tone="warning"
                message={t('dashboard.outdated', { date: formatFullDate(dashboard.date) })}
              />
            )}
            {!dashboard.is_school_day && <NoSchoolBanner holidayName={dashboard.holiday_name} />}
            <AttendanceCard dashboard={dashboard} />
            <View className="flex-row gap-3">
              <SheetsTile dashboard={dashboard} />
              <CoversTile totals={dashboard.covers} />
            </View>
            <CoverAlerts totals={dashboard.covers} />
            <QuickActions home="dashboard" />
            <OutOfClassSection students={dashboard.out_of_class} />
            <SheetsChartCard dashboard={dashboard} />
          </ScrollBody>
        )}
      </QueryView>
    </HomeLayout>
  );
}
