import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/ConfirmProvider';
import { useToast } from '../overlays/ToastProvider';
import { useIsOnline } from '../platformContext';
import { Button } from './Button';

interface DeleteButtonProps {
  /** The confirmation's question, such as "Delete this visit?". */
  title: string;
  message?: string;
  label?: string;
  onDelete: () => Promise<unknown>;
  /** Replaces going back. */
  onDeleted?: () => void;
}

/** Deletes a detail screen's record after a confirmation, and goes back. */
export function DeleteButton({ title, message, onDelete, onDeleted, ...props }: DeleteButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const label = props.label ?? t('common.actions.delete');

  async function confirmDeletion() {
    const question = { title, message: message ?? t('common.form.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: label, isDestructive: true }))) return;
    setIsDeleting(true);
    try {
      await onDelete();
      toast.showSuccess(t('common.form.deleted'));
      if (onDeleted) onDeleted();
      else navigation.goBack();
    } catch (error) {
      toast.showError(error);
      setIsDeleting(false);
    }
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={label}
      isLoading={isDeleting}
      disabled={!useIsOnline()}
      onPress={confirmDeletion}
      className="mt-3"
    />
  );
}
