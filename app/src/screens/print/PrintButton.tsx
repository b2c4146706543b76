import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components';
import { PrintSheet, type PrintSheetProps } from './PrintSheet';

interface PrintButtonProps extends Omit<PrintSheetProps, 'onClose'> {
  /** `icon` suits a screen's `actions`; the others are full-width buttons. */
  variant?: 'icon' | 'primary' | 'secondary';
  label?: string;
  disabled?: boolean;
}

export function PrintButton({
  variant = 'icon',
  label,
  disabled,
  ...sheetProps
}: PrintButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const action = {
    icon: Printer,
    label: label ?? t('print.open'),
    disabled,
    onPress: () => setIsOpen(true),
  };

  return (
    <>
      {variant === 'icon' ? <IconButton {...action} /> : <Button {...action} variant={variant} />}
      {isOpen && <PrintSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
