import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useConfirm, useIsOnline, useToast } from '../../components';
import { useChangePermit, type Permit } from '../../hooks/exits';
import { useFormat } from '../../utils';

export function DecisionButtons({ permit, size }: { permit: Permit; size?: 'small' }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const approve = useChangePermit(permit.id, 'approve');
  const decline = useChangePermit(permit.id, 'decline');
  const disabled = !useIsOnline() || approve.isPending || decline.isPending;
  const getProps = (label: string) => ({
    label,
    accessibilityLabel: formatList([label, permit.student.full_name]),
    size,
    disabled,
    className: 'flex-1',
  });

  // The buttons unmount once the permit reloads, which would cancel the callbacks of `mutate`.
  const approveRequest = () =>
    approve.mutateAsync().then(() => toast.showSuccess(t('exits.approved')), toast.showError);

  async function declineRequest() {
    const isConfirmed = await confirm({
      title: t('exits.declineQuestion'),
      message: t('exits.declineMessage'),
      confirmLabel: t('exits.decline'),
      isDestructive: true,
    });
    if (isConfirmed) await decline.mutateAsync().catch(toast.showError);
  }

  return (
    <View className="flex-row gap-2">
      <Button
        {...getProps(t('exits.approve'))}
        icon={Check}
        isLoading={approve.isPending}
        onPress={approveRequest}
      />
      <Button
        {...getProps(t('exits.decline'))}
        variant="danger"
        isLoading={decline.isPending}
        onPress={declineRequest}
      />
    </View>
  );
}
