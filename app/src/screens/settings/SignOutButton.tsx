import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '../../components';
import { signOut } from '../../hooks/auth';
import { useSheetQueueState } from '../../hooks/sheetQueue';

export function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const pendingCount = useSheetQueueState(({ pending }) => pending.length);

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.signOutQuestion'),
      message:
        pendingCount > 0
          ? t('settings.signOutWithPending', { count: pendingCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOutConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) signOut();
  }

  return (
    <Button variant="danger" icon={LogOut} label={t('auth.signOut')} onPress={confirmSignOut} />
  );
}
