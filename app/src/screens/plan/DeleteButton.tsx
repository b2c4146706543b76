import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, useConfirm, useIsOnline } from '../../components';
import { translateError } from '../../i18n';

interface DeleteButtonProps {
  label: string;
  question: string;
  message?: string;
  onDelete: () => Promise<unknown>;
}

/** Asks first. It shows a failure in a banner, because an open sheet covers toasts. */
export function DeleteButton({ label, question, message, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: question,
      message: message ?? t('common.form.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await onDelete().catch((error: unknown) => setFailureMessage(translateError(error)));
    setIsDeleting(false);
  }

  return (
    <>
      {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
      <Button
        variant="danger"
        icon={Trash}
        label={label}
        isLoading={isDeleting}
        disabled={!isOnline}
        onPress={confirmDeletion}
      />
    </>
  );
}
