import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useIsOnline, useToast } from '../../components';
import { useChangePermit, type Permit } from '../../hooks/exits';

export function RevokeButton({ permit }: { permit: Permit }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const revoke = useChangePermit(permit.id, 'revoke');
  const mode = permit.state === 'requested' ? 'request' : 'issue';
  const label = t(`exits.${mode}.revoke`);

  async function revokePermit() {
    const isConfirmed = await confirm({
      title: t(`exits.${mode}.revokeQuestion`),
      message: t('exits.revokeMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await revoke.mutateAsync().catch(toast.showError);
  }

  return (
    <Button
      variant="danger"
      icon={Ban}
      label={label}
      isLoading={revoke.isPending}
      disabled={!useIsOnline()}
      onPress={revokePermit}
    />
  );
}
