import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '../../components';
import { useSheetQueue } from '../../hooks/sheetQueue';
import { useSheet } from '../../hooks/sheets';
import { translateError } from '../../i18n';
import type {
  FailedOperation,
  MarkChange,
  SheetOperation,
} from '../../services/offline/sheetOperations';
import { useFormat } from '../../utils';

const RATING_NAMES = { 1: 'positive', 0: 'cleared', '-1': 'negative' } as const;

function getChangeKey({ field, value }: MarkChange) {
  return field === 'attendance'
    ? (`common.attendance.${value}` as const)
    : (`sheets.${field}.${RATING_NAMES[value]}` as const);
}

function FailureActions({ operation }: { operation: FailedOperation }) {
  const { t } = useTranslation();
  const { retry, discard } = useSheetQueue();

  return (
    <>
      <Text variant="caption" tone="danger">
        {translateError({ code: operation.errorCode })}
      </Text>
      <View className="flex-row gap-2 pt-2">
        {operation.errorCode !== 'admin_entry_locked' && (
          <Button
            size="small"
            label={t('common.actions.retry')}
            onPress={() => retry(operation)}
            className="flex-1"
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('sheets.unsent.dismiss')}
          onPress={() => discard(operation)}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function UnsentChangeCard({ operation }: { operation: SheetOperation | FailedOperation }) {
  const { t } = useTranslation();
  const { formatClass, formatList, formatPeriod, formatShortDate } = useFormat();
  // The queue stores no names, because it outlasts a sign-out.
  const { data: sheet } = useSheet(operation.sheetId);

  function getTitle(): string {
    if (operation.kind === 'submit') return t('sheets.submit');
    const entry = sheet?.entries.find(({ student_id }) => student_id === operation.studentId);
    const studentName = entry?.full_name ?? t('common.labels.student');
    return t('sheets.markLabel', { studentName, mark: t(getChangeKey(operation.change)) });
  }

  return (
    <Card className="gap-0.5">
      <Text variant="label">{getTitle()}</Text>
      {sheet && (
        <Text variant="caption" tone="muted">
          {formatList([
            sheet.subject,
            formatClass(sheet.school_class),
            formatPeriod(sheet.period_index),
            formatShortDate(sheet.date),
          ])}
        </Text>
      )}
      {'errorCode' in operation && <FailureActions operation={operation} />}
    </Card>
  );
}
