import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { FieldValues } from 'react-hook-form';

import { getDateInZone, getTimeInZone, useFormat, useSchoolClock } from '../../utils';
import { usePlatform, type DatePickerProps } from '../platformContext';
import { PickerField, type PickerFieldProps } from './PickerField';

type DateFieldProps<Values extends FieldValues> = PickerFieldProps<Values> &
  Pick<DatePickerProps, 'minimum' | 'maximum'>;

function DateTimeField<Values extends FieldValues>({
  mode,
  minimum,
  maximum,
  ...props
}: DateFieldProps<Values> & Pick<DatePickerProps, 'mode'>) {
  const { DatePicker } = usePlatform();
  const { getNow, timeZone } = useSchoolClock();
  const { formatFullDate, formatTime } = useFormat();
  const currentYear = getDateInZone(getNow(), timeZone).slice(0, 4);

  function getInitialValue(): string {
    const current = (mode === 'date' ? getDateInZone : getTimeInZone)(getNow(), timeZone);
    if (minimum && current < minimum) return minimum;
    return maximum && current > maximum ? maximum : current;
  }

  return (
    <PickerField<Values, string>
      icon={mode === 'date' ? Calendar : Clock}
      {...props}
      emptyValue=""
      formatValue={(value) =>
        value &&
        (mode === 'date'
          ? formatFullDate(value, { withYear: !value.startsWith(currentYear) })
          : formatTime(value))
      }
      renderPicker={({ value, onChange, onClose }) => (
        <DatePicker
          mode={mode}
          title={props.label}
          value={value || getInitialValue()}
          minimum={minimum}
          maximum={maximum}
          onCancel={onClose}
          onConfirm={(pickedValue) => {
            onChange(pickedValue);
            onClose();
          }}
        />
      )}
    />
  );
}

/** Holds an ISO date, or "". */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  return <DateTimeField {...props} mode="date" />;
}

/** Holds "HH:mm", or "". */
export function TimeField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  return <DateTimeField {...props} mode="time" />;
}
