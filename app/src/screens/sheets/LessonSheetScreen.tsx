import type { StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, Skeleton } from '../../components';
import { useSheet } from '../../hooks/sheets';
import { useFormat } from '../../utils';
import { SheetFooter } from './SheetFooter';
import { SheetRoster } from './SheetRoster';
import { SheetStateChip } from './SheetStateChip';

const SKELETON_HEIGHTS = [28, 112, 112, 112, 112, 112, 112];

export function LessonSheetScreen({ route }: StaticScreenProps<{ sheetId: string }>) {
  const { t } = useTranslation();
  const { formatClass, formatList, formatPeriod, formatShortDate } = useFormat();
  const sheetQuery = useSheet(route.params.sheetId);
  const sheet = sheetQuery.error?.isPermanent ? undefined : sheetQuery.data;

  return (
    <Screen
      title={
        sheet ? formatList([sheet.subject, formatClass(sheet.school_class)]) : t('sheets.title')
      }
      subtitle={
        sheet &&
        formatList([
          formatPeriod(sheet.period_index),
          formatShortDate(sheet.date),
          ...(sheet.is_own ? [] : sheet.teacher_names),
        ])
      }
      actions={sheet && <SheetStateChip sheet={sheet} />}
      footer={sheet?.entries.length ? <SheetFooter sheet={sheet} /> : undefined}
    >
      <QueryView
        query={sheetQuery}
        hideOfflineBanner
        skeleton={SKELETON_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} />
        ))}
        isEmpty={({ entries }) => entries.length === 0}
        empty={{ icon: Users, title: t('sheets.emptyTitle'), message: t('sheets.emptyMessage') }}
      >
        {(loadedSheet) => <SheetRoster sheet={loadedSheet} onRefresh={sheetQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
