import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  DateStepper,
  FieldFrame,
  FilterChips,
  List,
  ListCard,
  SwitchRow,
  Text,
} from '../../components';
import type { ImportOptions, ImportPreview } from '../../hooks/imports';
import type { Schemas } from '../../services/api/types';
import { useToday } from '../../utils';
import { ChangeRow } from './ChangeRow';
import { CountSummary } from './CountSummary';
import { STATUSES } from './importLabels';

export interface PreviewViewProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChangeOptions: (changes: ImportOptions) => void;
}

function listNewRecordCounts({ kind, new_class_count, teachers }: ImportPreview) {
  const newTeachers = kind === 'timetable' ? teachers.filter((match) => !match.staff_id) : [];
  return [
    { key: 'imports.newClasses', total: new_class_count },
    { key: 'imports.newTeachers', total: newTeachers.length },
  ] as const;
}

export function ChangesView(props: PreviewViewProps & { notices: ReactNode }) {
  const { preview, options, onChangeOptions, notices } = props;
  const { kind, counts } = preview;
  const { t } = useTranslation();
  const today = useToday();
  const [selectedStatus, setSelectedStatus] = useState<Schemas['ChangeStatus']>();
  const statuses = STATUSES.filter((status) => counts[status] > 0);
  const status = statuses.find((value) => value === selectedStatus) ?? statuses[0];
  const items = preview.changes
    .map((change, index) => ({ change, key: String(index) }))
    .filter(({ change }) => change.status === status);
  const notes = listNewRecordCounts(preview).flatMap(({ key, total }) =>
    total > 0 ? [t(key, { total })] : [],
  );
  const hasSkippedRows = preview.skipped_row_count > 0;

  const header = (
    <>
      <CountSummary kind={kind} counts={counts} notes={notes} />
      {!preview.has_changes && counts.unchanged > 0 && (
        <Banner tone="success" message={t('imports.preview.upToDate')} />
      )}
      {notices}
      {kind === 'students' && counts.missing > 0 && (
        <ListCard>
          <SwitchRow
            title={t('imports.preview.withdraw', { total: counts.missing })}
            subtitle={t(`imports.preview.${hasSkippedRows ? 'withdrawLocked' : 'withdrawHint'}`)}
            value={Boolean(options.withdraw_missing)}
            disabled={hasSkippedRows && !options.withdraw_missing}
            onChange={(withdraw_missing) => onChangeOptions({ withdraw_missing })}
          />
        </ListCard>
      )}
      {kind === 'timetable' && (
        <FieldFrame label={t('imports.preview.startsOn')} hint={t('imports.preview.startsOnHint')}>
          <DateStepper
            value={options.starts_on ?? today}
            minimum={today}
            onChange={(starts_on) => onChangeOptions({ starts_on })}
          />
        </FieldFrame>
      )}
      {statuses.length > 1 && (
        <FilterChips
          options={statuses.map((value) => ({
            value,
            label: t(`imports.statuses.${value}`, { total: counts[value] }),
          }))}
          value={status}
          onChange={setSelectedStatus}
        />
      )}
      {status === 'missing' && (
        <Text variant="caption" tone="muted">
          {t(`imports.preview.missingHint.${kind}`)}
        </Text>
      )}
    </>
  );

  return (
    <List
      items={items}
      getKey={({ key }) => key}
      renderItem={({ change }) => <ChangeRow change={change} />}
      header={header}
      footer={status && <TruncationNote listedCount={items.length} total={counts[status]} />}
    />
  );
}

export function TruncationNote({ listedCount, total }: { listedCount: number; total: number }) {
  const { t } = useTranslation();
  if (listedCount >= total) return null;
  return (
    <Text variant="caption" tone="muted" align="center">
      {t('imports.preview.truncated', { value: listedCount, total })}
    </Text>
  );
}
