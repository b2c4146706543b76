import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useSheetQueue } from '../../hooks/sheetQueue';
import { useSheetPrefetch } from '../../hooks/sheets';
import { translateError } from '../../i18n';

/** Keeps the user's sheets cached, and reports a refused edit on whichever screen is open. */
export function SheetSyncTask() {
  const { t } = useTranslation();
  const toast = useToast();
  const { store } = useSheetQueue();
  useSheetPrefetch();

  useEffect(
    () =>
      store.subscribe(({ failed }, previousState) => {
        const newFailure = failed[previousState.failed.length];
        if (!newFailure) return;
        const reason = translateError({ code: newFailure.errorCode });
        toast.showError(t('sheets.unsent.refusalNotice', { reason }));
      }),
    [store, t, toast],
  );

  return null;
}
