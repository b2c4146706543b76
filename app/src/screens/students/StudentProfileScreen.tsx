import type { StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, ScrollBody, Skeleton } from '../../components';
import { useStudent } from '../../hooks/students';
import { CasesSection } from '../cases/CasesSection';
import { PermitsSection } from '../exits/PermitsSection';
import { IncidentsSection } from '../incidents/IncidentsSection';
import { StudentRecordLink } from '../reports/ReportLinks';
import { CallGuardianButton, GuardianSection } from './profile/GuardianSection';
import { HeaderSection } from './profile/HeaderSection';
import { ManagementSection } from './profile/ManagementSection';
import { TrendsSection } from './profile/TrendsSection';

const SKELETON_HEIGHTS = [120, 200, 84, 160];

export function StudentProfileScreen({ route }: StaticScreenProps<{ studentId: string }>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useStudent(route.params.studentId);
  const guardian = query.error?.isPermanent ? null : query.data?.guardian;

  return (
    <Screen
      title={t('students.profile.title')}
      actions={<StudentRecordLink studentId={route.params.studentId} />}
      footer={guardian ? <CallGuardianButton phone={guardian.phone} /> : undefined}
    >
      <QueryView
        query={query}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {(student) => (
          // Each section loads its own data, and renders nothing for a user who may not see it.
          <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
            <HeaderSection student={student} />
            <TrendsSection student={student} />
            <PermitsSection student={student} />
            <IncidentsSection student={student} />
            <CasesSection student={student} />
            <GuardianSection student={student} />
            <ManagementSection student={student} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
