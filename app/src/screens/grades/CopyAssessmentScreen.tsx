import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DetailRow, FormScreen, ListCard, ToggleChipsField, useZodForm } from '../../components';
import { useCopyAssessment } from '../../hooks/grades';
import { createId } from '../../services/api/createId';
import type { Assessment } from '../../services/grades/grid';
import { useFormat } from '../../utils';
import { useCopyTargets } from './useCopyTargets';

const schema = z.object({ class_ids: z.array(z.string()).min(1) });

export function CopyAssessmentScreen({ route }: StaticScreenProps<{ assessment: Assessment }>) {
  const { assessment } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const [id] = useState(createId);
  const copyAssessment = useCopyAssessment(assessment.id);
  const targets = useCopyTargets(assessment);
  const form = useZodForm(schema, { class_ids: [] });

  return (
    <FormScreen
      title={t('grades.copy.title')}
      subtitle={assessment.subject}
      form={form}
      submitLabel={t('grades.copy.submit')}
      successMessage={t('grades.copy.done')}
      onSubmit={(values) => copyAssessment.mutateAsync({ id, ...values })}
    >
      <ListCard>
        <DetailRow label={t(`grades.kinds.${assessment.kind}`)} value={assessment.title} />
        <DetailRow label={t('common.labels.date')} value={formatDate(assessment.date)} />
        {assessment.max_score !== null && (
          <DetailRow label={t('grades.maxScore')} value={formatNumber(assessment.max_score)} />
        )}
      </ListCard>
      <ToggleChipsField
        control={form.control}
        name="class_ids"
        label={t('grades.copy.classes')}
        hint={t('grades.copy.hint')}
        options={targets}
      />
    </FormScreen>
  );
}
