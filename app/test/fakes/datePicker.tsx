import { TextInput } from 'react-native';

import type { DatePicker } from '../../src/services/device/datePicker';

/** Pick with `fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-12')`. */
export const fakeDatePicker: DatePicker = {
  presentation: 'dialog',
  Picker: ({ value, onChange }) => (
    <TextInput testID="date-picker" value={value} onChangeText={onChange} />
  ),
};
