import { useTranslation } from 'react-i18next';

import {
  DateField,
  NumberField,
  SegmentedField,
  SelectField,
  TextField,
} from '../../../components';
import { useCourses } from '../../../hooks/grades';
import { useFormat } from '../../../utils';
import { EXAM_KINDS, formatCourseKey, type ExamControl } from './examForm';

/** Describes the gradebook column that a new exam creates. */
export function AssessmentFields({ control }: { control: ExamControl }) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();
  const query = useCourses();
  const courseOptions = (query.data ?? [])
    .filter((course) => course.can_edit)
    .map(({ school_class, subject }) => ({
      value: formatCourseKey(school_class.id, subject),
      label: formatList([subject, formatClass(school_class)]),
    }));

  return (
    <>
      <SelectField
        control={control}
        name="course"
        label={t('exams.editor.course')}
        options={courseOptions}
        isLoading={query.isLoading}
      />
      <TextField control={control} name="title" label={t('exams.editor.titleLabel')} />
      <SegmentedField
        control={control}
        name="kind"
        label={t('exams.editor.kind')}
        options={EXAM_KINDS.map((value) => ({ value, label: t(`grades.kinds.${value}`) }))}
      />
      <DateField control={control} name="date" label={t('common.labels.date')} />
      <NumberField
        control={control}
        name="maxScore"
        label={t('exams.editor.maxScore')}
        hint={t('exams.editor.maxScoreHint')}
        isOptional
      />
    </>
  );
}
