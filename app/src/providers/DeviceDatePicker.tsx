import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, type DatePickerProps } from '../components';
import { useLanguage } from '../i18n';
import { useAdapters } from '../services/device/AdaptersContext';
import { useTheme } from '../theme';

/** Presents the device's picker, in a bottom sheet where the platform has no dialog for it. */
export function DeviceDatePicker({ onConfirm, ...props }: DatePickerProps) {
  const { t } = useTranslation();
  const { presentation, Picker } = useAdapters().datePicker;
  const pickerProps = { ...props, language: useLanguage(), accentColor: useTheme().accent };
  const [value, setValue] = useState(props.value);

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={onConfirm} />;
  return (
    <BottomSheet
      isOpen
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={t('common.actions.done')} onPress={() => onConfirm(value)} />}
    >
      <Picker {...pickerProps} value={value} onChange={setValue} />
    </BottomSheet>
  );
}
