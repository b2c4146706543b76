import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DateField, FormScreen, MultilineField, SwitchField, useZodForm } from '../../components';
import { useDeleteNote, useRemoveNotePhoto, useUpdateNote } from '../../hooks/counselling';
import { useUploads } from '../../hooks/media';
import type { Schemas } from '../../services/api/types';
import { useToday } from '../../utils';
import { noteSchema } from './noteForm';
import { NotePhotoField } from './NotePhotoField';

export function EditNoteScreen({ route }: StaticScreenProps<{ note: Schemas['CaseNoteDetail'] }>) {
  const { t } = useTranslation();
  const today = useToday();
  const { id, kind, text, date, is_confidential, photo_key, ...source } = route.params.note;
  const updateNote = useUpdateNote(id);
  const removePhoto = useRemoveNotePhoto(id);
  const deleteNote = useDeleteNote(id);
  const { uploads, enqueue, discard } = useUploads('caseNotePhoto', id);
  const form = useZodForm(noteSchema, {
    text,
    date,
    is_confidential,
    photo: { key: photo_key, uri: null },
  });
  const { control } = form;
  const isFollowUp = kind === 'follow_up';

  async function saveNote({ photo, ...values }: z.output<typeof noteSchema>) {
    await updateNote.mutateAsync(values);
    if (photo.uri) await enqueue(photo.uri);
    else if (photo_key && !photo.key) await removePhoto.mutateAsync();
  }

  async function deleteNoteAndUploads() {
    await deleteNote.mutateAsync();
    for (const { key } of uploads) discard(key);
  }

  const deletion = { title: t('cases.note.deleteQuestion'), onDelete: deleteNoteAndUploads };

  return (
    <FormScreen
      title={t('cases.note.edit')}
      form={form}
      onSubmit={saveNote}
      deletion={isFollowUp ? deletion : undefined}
    >
      <MultilineField control={control} name="text" label={t('cases.note.text')} />
      {isFollowUp && !source.incident_id && !source.absence_threshold && (
        <SwitchField
          control={control}
          name="is_confidential"
          label={t('cases.note.confidential')}
          hint={t('cases.note.confidentialHint')}
        />
      )}
      {isFollowUp && (
        <DateField control={control} name="date" label={t('cases.note.date')} maximum={today} />
      )}
      <NotePhotoField control={control} name="photo" />
    </FormScreen>
  );
}
