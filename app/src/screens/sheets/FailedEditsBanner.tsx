import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useSheetQueueState } from '../../hooks/sheetQueue';

/** Counts the refused edits of one sheet, or of all sheets. Renders nothing when there are none. */
export function FailedEditsBanner({ sheetId }: { sheetId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSheetQueueState(
    ({ failed }) => failed.filter((operation) => !sheetId || operation.sheetId === sheetId).length,
  );

  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      message={t('sheets.unsent.failedCount', { count })}
      action={{
        label: t('sheets.unsent.review'),
        onPress: () => navigation.navigate('UnsentChanges'),
      }}
    />
  );
}
