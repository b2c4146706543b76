import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast, useZodForm } from '../../../components';
import { useProfile } from '../../../hooks/profile';
import { getSession } from '../../../store/session';
import { examSchema, type ExamFormValues } from './examForm';

/** The editor's form. Its input outlasts a killed app and an expired session, under `draftName`. */
export function useExamForm(draftName: string, defaultValues: ExamFormValues) {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const form = useZodForm(examSchema, defaultValues);
  const storageKey = `exam-draft:${useProfile().id}:${draftName}`;
  const restoredMessage = t('exams.editor.draftRestored');
  const { reset, subscribe } = form;

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((draft) => {
      if (!draft) return;
      reset(JSON.parse(draft) as ExamFormValues, { keepDefaultValues: true });
      showInfo(restoredMessage);
    });
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        void (isDirty && AsyncStorage.setItem(storageKey, JSON.stringify(values))),
    });

    return () => {
      unsubscribe();
      // While signed in, the editor closes only after a save or a confirmed discard.
      if (getSession()) void AsyncStorage.removeItem(storageKey);
    };
  }, [reset, restoredMessage, showInfo, storageKey, subscribe]);

  return form;
}
