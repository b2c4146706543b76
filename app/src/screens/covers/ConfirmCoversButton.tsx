import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Button, useIsOnline, useToast } from '../../components';
import { useConfirmCovers, type CoverPlan } from '../../hooks/covers';
import { useNow } from '../../utils';
import { countNotifiedTeachers, listChanges } from './choices';

interface ConfirmCoversButtonProps {
  plan: CoverPlan;
  /** True while `plan` does not reflect the leader's latest choice. */
  isOutdated: boolean;
  onStored: () => void;
}

export function ConfirmCoversButton({ plan, isOutdated, onStored }: ConfirmCoversButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const confirmation = useConfirmCovers(plan.date, onStored);
  const count = countNotifiedTeachers(plan.covers, useNow());

  // The button unmounts once nothing is left to confirm, after which mutate's callbacks would not run.
  const confirmChanges = () =>
    confirmation
      .mutateAsync(listChanges(plan.covers))
      .then(() => toast.showSuccess(t('covers.distribution.confirmed')), toast.showError);

  return (
    <Button
      icon={count > 0 ? BellRing : undefined}
      label={
        count > 0
          ? t('covers.distribution.confirmAndNotify', { count })
          : t('covers.distribution.confirm')
      }
      isLoading={confirmation.isPending || isOutdated}
      disabled={!isOnline}
      onPress={confirmChanges}
    />
  );
}
