import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState, List, Screen, ScrollBody } from '../../components';
import { useSheetQueueState } from '../../hooks/sheetQueue';
import { UnsentChangeCard } from './UnsentChangeCard';

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const operations = useSheetQueueState(
    useShallow(({ failed, pending }) => [...failed, ...pending]),
  );

  return (
    <Screen title={t('sheets.unsent.title')} subtitle={t('sheets.unsent.subtitle')}>
      {operations.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('sheets.unsent.emptyTitle')}
            message={t('sheets.unsent.emptyMessage')}
          />
        </ScrollBody>
      ) : (
        <List
          variant="cards"
          items={operations}
          getKey={({ timestampMs }) => String(timestampMs)}
          getSectionTitle={(operation) =>
            t('errorCode' in operation ? 'sheets.unsent.failed' : 'sheets.unsent.pending')
          }
          renderItem={(operation) => <UnsentChangeCard operation={operation} />}
        />
      )}
    </Screen>
  );
}
