import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button } from '../../components';
import { usePrintDocument, type PrintAction, type PrintOptions } from '../../hooks/printing';
import { translateError } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';

export interface PrintSheetProps extends PrintOptions {
  title: string;
  /** Options shown above the buttons. */
  children?: ReactNode;
  onClose: () => void;
}

/** Offers Print and Save as PDF. Open while mounted. */
export function PrintSheet({ title, children, onClose, ...options }: PrintSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error } = usePrintDocument(options);

  // The sheet closes afterwards: iOS cannot present a dialog from a modal that is being dismissed.
  const getButtonProps = (action: PrintAction) => ({
    onPress: () => mutate(action, { onSuccess: onClose }),
    isLoading: isPending && variables === action,
    disabled: isPending,
  });

  return (
    <BottomSheet isOpen title={title} subtitle={t('print.hint')} onClose={onClose}>
      {children}
      {error && (
        <Banner
          tone="danger"
          message={error instanceof ApiError ? translateError(error) : t('print.failed')}
        />
      )}
      <Button icon={Printer} label={t('common.actions.print')} {...getButtonProps('print')} />
      <Button
        variant="secondary"
        icon={FileDown}
        label={t('common.actions.savePdf')}
        {...getButtonProps('sharePdf')}
      />
    </BottomSheet>
  );
}
