import type { DatePicker, PickerProps } from '../../app/src/services/device/datePicker';

function BrowserPicker({ mode, title, value, minimum, maximum, onChange }: PickerProps) {
  return (
    <input
      type={mode}
      aria-label={title}
      defaultValue={value}
      min={minimum}
      max={maximum}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={{ colorScheme: 'dark', fontSize: 20, padding: 12, borderRadius: 14 }}
    />
  );
}

export const datePicker: DatePicker = { presentation: 'inline', Picker: BrowserPicker };
