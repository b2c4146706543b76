import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BottomSheet,
  Button,
  ScrollBody,
  SelectField,
  SelectSheet,
  TextField,
  useZodForm,
} from '../../components';
import type { Schemas } from '../../services/api/types';
import { fieldRules } from '../../utils';
import { useGradeOptions } from '../classes/useGradeOptions';

const NEW_TEACHER = 'new';
const classSchema = z.object({
  grade: z.number().nullable().pipe(z.number()),
  section: fieldRules.name,
});

interface MatchSheetProps<Match, Value> {
  match: Match;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function GradeMatchSheet(props: MatchSheetProps<Schemas['GradeMatch'], number>) {
  const { t } = useTranslation();
  return (
    <SelectSheet
      isOpen
      title={t('imports.matches.chooseGrade')}
      subtitle={t('imports.matches.inFile', { name: props.match.label })}
      options={useGradeOptions()}
      value={props.match.grade}
      onChange={props.onChange}
      onClose={props.onClose}
    />
  );
}

export function TeacherMatchSheet(
  props: MatchSheetProps<Schemas['TeacherMatch'], string | null> & {
    candidates: Schemas['TeacherCandidate'][];
  },
) {
  const { t } = useTranslation();
  const options = [
    { value: NEW_TEACHER, label: t('imports.matches.createTeacher') },
    ...props.candidates.map(({ id, full_name }) => ({ value: id, label: full_name })),
  ];
  return (
    <SelectSheet
      isOpen
      title={t('imports.matches.chooseTeacher')}
      subtitle={t('imports.matches.inFile', { name: props.match.name })}
      options={options}
      value={props.match.staff_id ?? NEW_TEACHER}
      onChange={(value) => props.onChange(value === NEW_TEACHER ? null : value)}
      onClose={props.onClose}
    />
  );
}

export function ClassMatchSheet({
  match: { name, school_class },
  onChange,
  onClose,
}: MatchSheetProps<Schemas['ClassMatch'], Schemas['ImportClass']>) {
  const { t } = useTranslation();
  const gradeOptions = useGradeOptions();
  const { control, handleSubmit } = useZodForm(classSchema, {
    grade: school_class?.grade ?? null,
    section: school_class?.section ?? '',
  });
  const submitClass = handleSubmit((values) => {
    onChange(values);
    onClose();
  });

  return (
    <BottomSheet
      isOpen
      title={t('imports.matches.chooseClass')}
      subtitle={t('imports.matches.inFile', { name })}
      onClose={onClose}
      footer={<Button label={t('common.actions.done')} onPress={() => void submitClass()} />}
    >
      <ScrollBody>
        <SelectField
          control={control}
          name="grade"
          label={t('imports.columns.grade')}
          options={gradeOptions}
        />
        <TextField
          control={control}
          name="section"
          label={t('imports.columns.section')}
          hint={t('imports.matches.sectionHint')}
        />
      </ScrollBody>
    </BottomSheet>
  );
}
