import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FormScreen,
  NumberField,
  SegmentedField,
  TextField,
  useZodForm,
} from '../../components';
import {
  useCreateAssessment,
  useDeleteAssessment,
  useUpdateAssessment,
  type Course,
} from '../../hooks/grades';
import { createId } from '../../services/api/createId';
import type { Assessment } from '../../services/grades/grid';
import { useFormat, useToday } from '../../utils';
import {
  assessmentSchema,
  convertToFormValues,
  createFormValues,
  SCORED_KINDS,
} from './assessmentForm';

export type AssessmentFormParams = {
  course: Course;
  /** The assessment or homework to edit. */
  assessment?: Assessment;
  /** For a new record only, as is `date`, whose default is today. */
  isHomework?: boolean;
  date?: string;
};

export function AssessmentFormScreen({ route }: StaticScreenProps<AssessmentFormParams>) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();
  const today = useToday();
  const { course, assessment, date = today } = route.params;
  const isHomework = route.params.isHomework ?? assessment?.kind === 'homework';
  const [id] = useState(() => assessment?.id ?? createId());
  const createAssessment = useCreateAssessment();
  const updateAssessment = useUpdateAssessment(id);
  const deleteAssessment = useDeleteAssessment(id);
  const form = useZodForm(
    assessmentSchema,
    assessment ? convertToFormValues(assessment) : createFormValues(isHomework, date),
  );
  const { control } = form;
  const assignedOn = useWatch({ control, name: 'date' });
  const texts = isHomework ? 'homework' : 'grades';
  const identity = { id, class_id: course.school_class.id, subject: course.subject };

  return (
    <FormScreen
      title={t(assessment ? `${texts}.edit` : `${texts}.add`)}
      subtitle={formatList([course.subject, formatClass(course.school_class)])}
      form={form}
      onSubmit={(values) =>
        assessment
          ? updateAssessment.mutateAsync(values)
          : createAssessment.mutateAsync({ ...identity, ...values })
      }
      deletion={
        assessment && {
          title: t(`${texts}.deleteQuestion`),
          message: t(`${texts}.deleteMessage`),
          onDelete: () => deleteAssessment.mutateAsync(),
        }
      }
    >
      {!isHomework && (
        <SegmentedField
          control={control}
          name="kind"
          label={t('grades.kind')}
          options={SCORED_KINDS.map((value) => ({ value, label: t(`grades.kinds.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('common.labels.title')}
        placeholder={t(`${texts}.titlePlaceholder`)}
      />
      <DateField
        control={control}
        name="date"
        label={t(isHomework ? 'homework.assignedOn' : 'common.labels.date')}
        hint={isHomework ? undefined : t('grades.dateHint')}
      />
      {isHomework && (
        <DateField
          control={control}
          name="due_on"
          label={t('homework.dueOn')}
          minimum={assignedOn}
        />
      )}
      <NumberField
        control={control}
        name="max_score"
        label={t('grades.maxScore')}
        hint={isHomework ? t('homework.maxScoreHint') : undefined}
        isOptional={isHomework}
      />
    </FormScreen>
  );
}
