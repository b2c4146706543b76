import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListCard,
  ListSkeleton,
  QueryView,
  ScrollBody,
  SectionHeader,
  Skeleton,
} from '../../components';
import { useCounsellingOverview } from '../../hooks/counselling';
import type { Schemas } from '../../services/api/types';
import { radii } from '../../theme';
import { HomeLayout } from '../home/HomeLayout';
import { QuickActions } from '../home/QuickActions';
import { AbsenceAlertCard } from './AbsenceAlertCard';
import { WorkloadCard } from './WorkloadCard';
import { FollowUpRow, ReferralRow } from './WorkRows';

const skeleton = (
  <>
    <Skeleton height={150} radius={radii.hero} />
    <Skeleton height={84} />
    <ListSkeleton rowCount={4} />
  </>
);

function WorkSections({ overview }: { overview: Schemas['CounsellingOverview'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { referrals, due_cases, absence_alerts } = overview;
  const label = t('common.actions.viewAll');

  if (referrals.length + due_cases.length + absence_alerts.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('counsellorHome.emptyTitle')}
        message={t('counsellorHome.emptyMessage')}
      />
    );
  }

  return (
    <>
      {referrals.length > 0 && (
        <>
          <SectionHeader
            title={t('counsellorHome.referrals')}
            action={{
              label,
              onPress: () => navigation.navigate('Incidents', { view: 'referred' }),
            }}
          />
          <ListCard>
            {referrals.map((incident) => (
              <ReferralRow key={incident.id} incident={incident} />
            ))}
          </ListCard>
        </>
      )}
      {due_cases.length > 0 && (
        <>
          <SectionHeader
            title={t('counsellorHome.followUps')}
            action={{ label, onPress: () => navigation.navigate('CounsellingCases') }}
          />
          <ListCard>
            {due_cases.map((followUp) => (
              <FollowUpRow key={followUp.id} followUp={followUp} />
            ))}
          </ListCard>
        </>
      )}
      {absence_alerts.length > 0 && (
        <SectionHeader
          title={t('counsellorHome.alerts.title')}
          action={{ label, onPress: () => navigation.navigate('AbsenceAlerts') }}
        />
      )}
      {absence_alerts.map((alert) => (
        <AbsenceAlertCard key={alert.student.id} alert={alert} />
      ))}
    </>
  );
}

export function CounsellorHomeScreen() {
  const query = useCounsellingOverview();

  return (
    <HomeLayout>
      <QueryView query={query} skeleton={skeleton}>
        {(overview) => (
          <ScrollBody onRefresh={query.refetch}>
            <WorkloadCard overview={overview} />
            <QuickActions home="counsellorToday" />
            <WorkSections overview={overview} />
          </ScrollBody>
        )}
      </QueryView>
    </HomeLayout>
  );
}
