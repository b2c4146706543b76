import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Icon, PickerField, type PickerFieldProps } from '../../components';
import type { Student } from '../../hooks/students';
import { useFormat } from '../../utils';
import { StudentListRow } from './StudentListRow';
import { StudentSearch } from './StudentSearch';

interface StudentPickerProps {
  title: string;
  onSelect: (student: Student) => void;
  onClose: () => void;
  /** Makes it a multiple choice, in which `onSelect` reports each toggle. */
  checkedIds?: string[];
  isNamesOnly?: boolean;
}

/** A sheet for choosing among the students whom the user may read. Mount it while it is open. */
export function StudentPicker(props: StudentPickerProps) {
  const { title, onSelect, onClose, checkedIds, isNamesOnly } = props;
  const { t } = useTranslation();

  function getCheckboxProps({ id }: Student) {
    if (!checkedIds) return {};
    const isChecked = checkedIds.includes(id);
    return {
      role: 'checkbox' as const,
      'aria-checked': isChecked,
      trailing: (
        <Icon icon={isChecked ? SquareCheck : Square} tone={isChecked ? 'accent' : 'muted'} />
      ),
    };
  }

  return (
    <BottomSheet
      isOpen
      isTall
      title={title}
      onClose={onClose}
      footer={
        checkedIds && (
          <Button
            label={t('common.form.doneWithCount', { total: checkedIds.length })}
            onPress={onClose}
          />
        )
      }
    >
      <StudentSearch
        isNamesOnly={isNamesOnly}
        renderStudent={(student) => (
          <StudentListRow
            student={student}
            onPress={() => onSelect(student)}
            {...getCheckboxProps(student)}
          />
        )}
      />
    </BottomSheet>
  );
}

type StudentFieldProps<Values extends FieldValues> = PickerFieldProps<Values> &
  Pick<StudentPickerProps, 'isNamesOnly'> & { isMultiple?: boolean };

/** Holds an array of students. `studentRules.student` and `.students` turn it into ids. */
export function StudentField<Values extends FieldValues>(props: StudentFieldProps<Values>) {
  const { formatList } = useFormat();

  return (
    <PickerField<Values, Student[]>
      icon={UserRound}
      {...props}
      emptyValue={[]}
      formatValue={(students) => formatList(students.map(({ full_name }) => full_name))}
      renderPicker={({ value, onChange, onClose }) => (
        <StudentPicker
          title={props.label}
          isNamesOnly={props.isNamesOnly}
          checkedIds={props.isMultiple ? value.map(({ id }) => id) : undefined}
          onClose={onClose}
          onSelect={(student) => {
            if (!props.isMultiple) {
              onChange([student]);
              return onClose();
            }
            const others = value.filter(({ id }) => id !== student.id);
            onChange(others.length < value.length ? others : [...value, student]);
          }}
        />
      )}
    />
  );
}
