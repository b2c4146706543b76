import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Overlay } from './Overlay';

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
    <Overlay label={title} onClose={() => onAnswer(false)}>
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
    </Overlay>
  );
}
