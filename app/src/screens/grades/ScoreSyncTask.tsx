import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useToast } from '../../components';
import { useScoreEdits, useSendScoreEdits } from '../../hooks/scoreEdits';

/** Sends unconfirmed scores at launch and on reconnection, and reports a failure on any screen. */
export function ScoreSyncTask() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const sendEdits = useSendScoreEdits();
  const hasFailure = useScoreEdits().some(({ failure }) => failure);

  useEffect(() => {
    if (isOnline) sendEdits();
  }, [isOnline, sendEdits]);

  useEffect(() => {
    if (hasFailure) toast.showError(t('grades.sync.notice'));
  }, [hasFailure, t, toast]);

  return null;
}
