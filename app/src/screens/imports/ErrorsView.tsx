import { useTranslation } from 'react-i18next';

import { Avatar, Banner, List, ListRow } from '../../components';
import type { ImportPreview } from '../../hooks/imports';
import type { Schemas } from '../../services/api/types';
import { isolateText, useFormat } from '../../utils';
import { TruncationNote } from './ChangesView';

const MAX_QUOTED_LENGTH = 40;

function ErrorRow({ error }: { error: Schemas['RowError'] }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const value = isolateText(error.value.slice(0, MAX_QUOTED_LENGTH));
  return (
    <ListRow
      leading={<Avatar text="!" tone={error.code === 'phone_ignored' ? 'warning' : 'danger'} />}
      title={formatList([
        t('imports.preview.rowNumber', { row: error.row }),
        t(`imports.columns.${error.column}`),
      ])}
      subtitle={t(`imports.rowErrors.${error.code}`, { value })}
    />
  );
}

export function ErrorsView({ preview: { errors, error_count } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const getSheetTitle = ({ sheet }: Schemas['RowError']) =>
    t('imports.preview.sheetName', { name: isolateText(sheet ?? '') });

  return (
    <List
      items={errors}
      getKey={({ sheet, row }) => `${sheet}:${row}`}
      getSectionTitle={errors[0]?.sheet ? getSheetTitle : undefined}
      renderItem={(error) => <ErrorRow error={error} />}
      header={<Banner message={t('imports.preview.errorsHint')} />}
      footer={<TruncationNote listedCount={errors.length} total={error_count} />}
    />
  );
}
