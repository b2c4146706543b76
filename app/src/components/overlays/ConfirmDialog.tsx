import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { InlineOverlay, Overlay } from './Overlay';

// An answer often closes or opens a sheet. iOS cannot dismiss or present one modal while it is
// dismissing another, so there the dialog is not a modal. Android needs one for its back button.
const DialogOverlay = Platform.OS === 'ios' ? InlineOverlay : Overlay;

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  return (
    <DialogOverlay label={title} onClose={() => onAnswer(false)}>
      <View className="m-auto w-[88%] max-w-sm gap-2 rounded-hero border border-line bg-raised p-5">
        <Text role="heading" variant="heading" weight="bold">
          {title}
        </Text>
        {message ? <Text tone="muted">{message}</Text> : null}
        <Button
          label={confirmLabel ?? t('common.actions.confirm')}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
          className="mt-3"
        />
        <Button
          label={cancelLabel ?? t('common.actions.cancel')}
          variant="secondary"
          onPress={() => onAnswer(false)}
        />
      </View>
    </DialogOverlay>
  );
}
