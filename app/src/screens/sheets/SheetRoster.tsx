import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, List } from '../../components';
import { useOpenPasses } from '../../hooks/passes';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { EntryActionsSheet } from './EntryActionsSheet';
import { EntryRow } from './EntryRow';
import { FailedEditsBanner } from './FailedEditsBanner';
import { SheetTotals } from './SheetTotals';
import { useSheetAccess } from './useSheetAccess';

interface SheetRosterProps {
  sheet: Schemas['Sheet'];
  onRefresh: () => unknown;
}

export function SheetRoster({ sheet, onRefresh }: SheetRosterProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { access, canEditEntry } = useSheetAccess(sheet);
  const [selectedEntry, setSelectedEntry] = useState<Schemas['Entry']>();
  const passes = useOpenPasses(sheet);
  const findPass = (entry: Schemas['Entry']) =>
    passes.find((pass) => pass.student_id === entry.student_id);

  return (
    <>
      <SheetTotals sheet={sheet} />
      <FailedEditsBanner sheetId={sheet.id} />
      <List
        variant="cards"
        items={sheet.entries}
        getKey={(entry) => entry.student_id}
        onRefresh={onRefresh}
        header={
          access !== 'teacher' && (
            <Banner
              icon={access === 'admin' ? undefined : Lock}
              message={t(`sheets.access.${access}`, { startTime: formatDateTime(sheet.starts_at) })}
            />
          )
        }
        renderItem={(entry, index) => (
          <EntryRow
            sheetId={sheet.id}
            entry={entry}
            pass={findPass(entry)}
            rosterNumber={index + 1}
            isEditable={canEditEntry(entry)}
            onOpenActions={setSelectedEntry}
          />
        )}
      />
      {selectedEntry && (
        <EntryActionsSheet
          sheet={sheet}
          entry={selectedEntry}
          pass={findPass(selectedEntry)}
          onClose={() => setSelectedEntry(undefined)}
        />
      )}
    </>
  );
}
