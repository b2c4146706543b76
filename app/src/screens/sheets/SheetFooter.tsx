import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button, useIsOnline, useToast } from '../../components';
import { useSheetQueue } from '../../hooks/sheetQueue';
import { useIsSubmitQueued } from '../../hooks/sheets';
import type { Schemas } from '../../services/api/types';
import { SyncStatus } from './SyncStatus';
import { useSheetAccess } from './useSheetAccess';

export function SheetFooter({ sheet }: { sheet: Schemas['Sheet'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { enqueue } = useSheetQueue();
  const { canSubmit } = useSheetAccess(sheet);
  const isSubmitQueued = useIsSubmitQueued(sheet.id);

  function submitSheet() {
    enqueue({ kind: 'submit', sheetId: sheet.id });
    toast.showSuccess(t(isOnline ? 'sheets.submittedOnline' : 'sheets.submittedOffline'));
    navigation.goBack();
  }

  return (
    <>
      <SyncStatus sheet={sheet} />
      {canSubmit && sheet.state === 'draft' && !isSubmitQueued && (
        <Button icon={Send} label={t('sheets.submit')} onPress={submitSheet} />
      )}
    </>
  );
}
