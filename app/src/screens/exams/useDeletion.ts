import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useConfirm, useIsOnline, useToast } from '../../components';

/** Returns the props of a button that asks, deletes the screen's record and goes back. */
export function useDeletion(
  textPrefix: 'exams.detail' | 'exams.review',
  mutation: { mutateAsync: () => Promise<unknown>; isPending: boolean },
  onDeleted?: () => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const label = t(`${textPrefix}.delete`);

  async function onPress() {
    const title = t(`${textPrefix}.deleteTitle`);
    const message = t(`${textPrefix}.deleteMessage`);
    if (!(await confirm({ title, message, confirmLabel: label, isDestructive: true }))) return;
    try {
      await mutation.mutateAsync();
    } catch (error) {
      return toast.showError(error);
    }
    onDeleted?.();
    toast.showSuccess(t('common.form.deleted'));
    navigation.goBack();
  }

  const disabled = !useIsOnline();
  const isLoading = mutation.isPending;
  return { variant: 'danger', icon: Trash, label, onPress, disabled, isLoading } as const;
}
