import { Button } from '../../components';
import { useDashboard } from '../../hooks/dashboard';
import { useProfile } from '../../hooks/profile';
import { useSetupProgress } from '../../hooks/setup';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { HomeLayout } from '../home/HomeLayout';
import { SetupChecklist } from './SetupChecklist';
import { listPendingSteps } from './steps';
import { useNextStepAction } from './useNextStepAction';

/** The checklist until the school is set up, then the dashboard. */
export function LeaderHomeScreen() {
  const { school } = useProfile();
  const days = useDashboard().data?.days;
  // A school that records attendance is set up, so its Home needs no further request.
  const isIdle = days?.every((day) => day.present_count + day.late_count === 0) ?? false;
  const { data: progress, isLoading } = useSetupProgress({ enabled: isIdle });
  const nextStepAction = useNextStepAction(progress);
  const isIncomplete = progress ? listPendingSteps(progress).length > 0 : isLoading;
  if (!isIdle || !isIncomplete) return <DashboardScreen />;

  return (
    <HomeLayout title={school.name} footer={nextStepAction && <Button {...nextStepAction} />}>
      <SetupChecklist />
    </HomeLayout>
  );
}
