import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Chip, QueryList, SearchField, useNoResultsState } from '../../components';
import { useGatePermits, type GatePermit } from '../../hooks/gate';
import { matchesSearch, useFormat } from '../../utils';
import { StudentListRow } from '../students/StudentListRow';

interface GatePermitSheetProps {
  onSelect: (permit: GatePermit) => void;
  onClose: () => void;
}

/** Today's unused permits, for a student without a slip. Mount it while it is open. */
export function GatePermitSheet({ onSelect, onClose }: GatePermitSheetProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useGatePermits();
  const matches = data?.filter(({ full_name }) => matchesSearch(full_name, search));
  const noResults = useNoResultsState();
  const noPermits = { icon: Ticket, title: t('gate.emptyTitle'), message: t('gate.emptyMessage') };

  const renderWindow = ({ verdict, valid_from, valid_until }: GatePermit) =>
    verdict === 'valid' ? (
      <Chip tone="success" label={t('exits.until', { time: formatTime(valid_until) })} />
    ) : (
      <Chip tone="warning" label={t('exits.from', { time: formatTime(valid_from) })} />
    );

  return (
    <BottomSheet isOpen isTall title={t('gate.todaysPermits')} onClose={onClose}>
      <SearchField value={search} onChange={setSearch} />
      <QueryList
        query={{ data: matches, error, refetch }}
        getKey={(permit) => permit.id}
        empty={data?.length ? noResults : noPermits}
        renderItem={(permit) => (
          <StudentListRow
            student={permit}
            trailing={renderWindow(permit)}
            onPress={() => onSelect(permit)}
          />
        )}
      />
    </BottomSheet>
  );
}
