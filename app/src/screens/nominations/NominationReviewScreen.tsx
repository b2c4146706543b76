import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, MultilineField, SegmentedField, useZodForm } from '../../components';
import { useReviewNomination, type Nomination } from '../../hooks/nominations';
import { fieldRules } from '../../utils';
import { NominationCard } from './NominationCard';

const schema = z.object({
  state: fieldRules.selection.pipe(z.enum(['accepted', 'declined'])),
  note: fieldRules.optionalNote,
});

export function NominationReviewScreen({ route }: StaticScreenProps<{ nomination: Nomination }>) {
  const { nomination } = route.params;
  const { t } = useTranslation();
  const reviewNomination = useReviewNomination(nomination.id);
  const form = useZodForm(schema, { state: '', note: '' });

  return (
    <FormScreen
      title={t('nominations.review')}
      form={form}
      submitLabel={t('nominations.sendDecision')}
      successMessage={t('nominations.decisionSent')}
      onSubmit={reviewNomination.mutateAsync}
    >
      <NominationCard nomination={nomination} />
      <SegmentedField
        control={form.control}
        name="state"
        label={t('nominations.decision')}
        hint={t('nominations.decisionHint')}
        options={[
          { value: 'accepted', label: t('nominations.accept'), tone: 'success' },
          { value: 'declined', label: t('nominations.decline'), tone: 'danger' },
        ]}
      />
      <MultilineField control={form.control} name="note" label={t('nominations.note')} isOptional />
    </FormScreen>
  );
}
