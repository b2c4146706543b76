import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import type { OptionValue, SingleChoiceProps } from '../controls/option';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { isSearchable, OptionList, type OptionSource } from './OptionList';

type SheetProps<Value extends OptionValue> = OptionSource<Value> &
  Pick<BottomSheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle' | 'footer'>;

/** Closes on a choice. Lists of more than eight options are searchable. */
export function SelectSheet<Value extends OptionValue>(
  props: SheetProps<Value> & SingleChoiceProps<Value>,
) {
  function selectValue(value: Value) {
    props.onChange(value);
    props.onClose();
  }

  return (
    <BottomSheet {...props} isTall={isSearchable(props)}>
      <OptionList
        {...props}
        role="radio"
        isChecked={(value) => value === props.value}
        onPress={selectValue}
      />
    </BottomSheet>
  );
}

interface MultiSelectSheetProps<Value extends OptionValue> extends SheetProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Reports each toggle at once, so closing the sheet never loses a choice. */
export function MultiSelectSheet<Value extends OptionValue>(props: MultiSelectSheetProps<Value>) {
  const { values, onChange, onClose } = props;
  const { t } = useTranslation();
  const doneButton = (
    <Button label={t('common.form.doneWithCount', { total: values.length })} onPress={onClose} />
  );

  function toggleValue(value: Value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <BottomSheet footer={doneButton} {...props} isTall={isSearchable(props)}>
      <OptionList
        {...props}
        role="checkbox"
        isChecked={(value) => values.includes(value)}
        onPress={toggleValue}
      />
    </BottomSheet>
  );
}
