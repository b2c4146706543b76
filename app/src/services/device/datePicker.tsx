import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';

/** `value`, `minimum` and `maximum` are ISO dates, or "HH:mm" in time mode. */
export interface PickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimum?: string;
  maximum?: string;
  language: string;
  accentColor: string;
  onChange: (value: string) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** A `dialog` has its own buttons and calls `onChange` once; an `inline` picker has neither. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function SystemPicker(props: PickerProps) {
  const { mode, value, minimum, maximum, language, accentColor } = props;
  const parseValue = (text: string) => parseISO(mode === 'date' ? text : `2000-01-01T${text}`);

  // On Android, a new callback identity reopens the dialog and discards the user's selection.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const [callbacks] = useState(() => ({
    onValueChange: (_event: unknown, date: Date) =>
      latestProps.current.onChange(lightFormat(date, VALUE_FORMATS[mode])),
    onDismiss: () => latestProps.current.onCancel(),
  }));

  return (
    <DateTimePicker
      {...callbacks}
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={parseValue(value)}
      minimumDate={minimum ? parseValue(minimum) : undefined}
      maximumDate={maximum ? parseValue(maximum) : undefined}
      locale={language}
      accentColor={accentColor}
      themeVariant="dark"
      style={{ alignSelf: 'center' }}
    />
  );
}

export const datePicker: DatePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: SystemPicker,
};
