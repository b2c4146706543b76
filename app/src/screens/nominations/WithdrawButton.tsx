import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useIsOnline, useToast } from '../../components';
import { useWithdrawNomination } from '../../hooks/nominations';

export function WithdrawButton({ nominationId }: { nominationId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawNomination(nominationId);
  const label = t('nominations.withdraw');

  async function withdrawNomination() {
    const title = t('nominations.withdrawQuestion');
    const message = t('common.form.deleteMessage');
    if (!(await confirm({ title, message, confirmLabel: label, isDestructive: true }))) return;
    await withdrawal.mutateAsync().then(() => navigation.goBack(), toast.showError);
  }

  return (
    <Button
      variant="danger"
      icon={Undo2}
      label={label}
      disabled={!isOnline}
      isLoading={withdrawal.isPending}
      onPress={withdrawNomination}
    />
  );
}
