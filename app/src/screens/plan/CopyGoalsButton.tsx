import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useIsOnline, useToast } from '../../components';
import { useCopyGoals, type Plan } from '../../hooks/plan';

export function CopyGoalsButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const copyGoals = useCopyGoals(plan.year.id);

  async function confirmCopy() {
    const isConfirmed = await confirm({
      title: t('plan.copyConfirmTitle'),
      message: t('plan.copyConfirmMessage', { total: plan.copyable_goal_count }),
      confirmLabel: t('plan.copy'),
    });
    if (!isConfirmed) return;
    // The refetched plan unmounts this button, so the callbacks of `mutate` would not run.
    await copyGoals.mutateAsync().then(() => toast.showSuccess(t('plan.copied')), toast.showError);
  }

  return (
    <Button
      variant="secondary"
      icon={Copy}
      label={t('plan.copyGoals')}
      isLoading={copyGoals.isPending}
      disabled={!isOnline}
      onPress={confirmCopy}
    />
  );
}
