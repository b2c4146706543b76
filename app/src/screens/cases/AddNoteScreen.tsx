import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  DateField,
  FormScreen,
  MultilineField,
  QueryView,
  Screen,
  SwitchField,
  useZodForm,
} from '../../components';
import { useCase, useCreateNote, type CaseSource } from '../../hooks/counselling';
import { useUploads } from '../../hooks/media';
import { createId } from '../../services/api/createId';
import type { Schemas } from '../../services/api/types';
import { fieldRules, useToday } from '../../utils';
import { getFollowUpStatus } from './CaseChips';
import { FollowUpField } from './FollowUpField';
import { noteSchema } from './noteForm';
import { NO_PHOTO, NotePhotoField } from './NotePhotoField';

export type AddNoteParams = { caseId: string; source?: CaseSource };

interface AddNoteFormProps {
  counsellingCase: Schemas['CaseSummary'];
  source?: CaseSource;
}

const schema = noteSchema.extend({ follow_up_on: fieldRules.optionalSelection });

function AddNoteForm({ counsellingCase, source }: AddNoteFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(createId);
  const createNote = useCreateNote(counsellingCase.id);
  const { enqueue } = useUploads('caseNotePhoto', id);
  const { follow_up_on, student } = counsellingCase;
  const isUpcoming = getFollowUpStatus(follow_up_on, today) === 'upcoming';
  const form = useZodForm(schema, {
    text: '',
    date: today,
    is_confidential: false,
    photo: NO_PHOTO,
    // The note completes a follow-up that is due, so only a later date is kept.
    follow_up_on: isUpcoming && follow_up_on ? follow_up_on : '',
  });
  const { control } = form;

  async function saveNote({ photo, ...values }: z.output<typeof schema>) {
    await createNote.mutateAsync({ id, ...source, ...values });
    if (photo.uri) await enqueue(photo.uri);
  }

  return (
    <FormScreen
      title={t('cases.note.add')}
      subtitle={student.full_name}
      form={form}
      onSubmit={saveNote}
    >
      <MultilineField control={control} name="text" label={t('cases.note.text')} />
      {!source && (
        <SwitchField
          control={control}
          name="is_confidential"
          label={t('cases.note.confidential')}
          hint={t('cases.note.confidentialHint')}
        />
      )}
      <FollowUpField control={control} name="follow_up_on" />
      <DateField control={control} name="date" label={t('cases.note.date')} maximum={today} />
      <NotePhotoField control={control} name="photo" />
    </FormScreen>
  );
}

export function AddNoteScreen({ route }: StaticScreenProps<AddNoteParams>) {
  const { t } = useTranslation();
  const query = useCase(route.params.caseId);
  if (query.data) return <AddNoteForm counsellingCase={query.data} source={route.params.source} />;

  return (
    <Screen title={t('cases.note.add')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
