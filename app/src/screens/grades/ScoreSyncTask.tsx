import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useToast } from '../../components';
import { useSendScoreEdits } from '../../hooks/scoreEdits';
import { useScoreEditStore, type ScoreEdit } from '../../store/scoreEdits';

const countFailures = (edits: ScoreEdit[]) => edits.filter(({ failure }) => failure).length;

/** Sends unconfirmed scores at launch and on reconnection, and reports a failure on any screen. */
export function ScoreSyncTask() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const sendEdits = useSendScoreEdits();

  useEffect(() => {
    if (isOnline) sendEdits();
  }, [isOnline, sendEdits]);

  useEffect(
    () =>
      useScoreEditStore.subscribe(({ edits }, previousState) => {
        if (countFailures(edits) > countFailures(previousState.edits)) {
          toast.showError(t('grades.sync.notice'));
        }
      }),
    [t, toast],
  );

  return null;
}
