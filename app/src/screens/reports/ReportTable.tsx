import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button, Card, Chip, SectionHeader, Text } from '../../components';
import type { PrintContext } from '../../services/print';
import { formatRow, isNumeric, type Table } from '../../services/reports/model';

const FIRST_ROW_COUNT = 15;
const FURTHER_ROW_COUNT = 50;
const MAX_VISIBLE_COLUMN_COUNT = 5;
// In points, before the font scale. A row has room for two lines.
const ROW_HEIGHT = 48;
const CHARACTER_WIDTH = 7.5;
const CELL_PADDING = 24;
const MIN_COLUMN_WIDTH = 56;
const MAX_COLUMN_WIDTH = 220;
const PINNED_WIDTH_SHARE = 0.38;

/** Fits the longest cell on one line, and the title on two. */
function measureColumn([title = '', ...cells]: string[]): number {
  const titleLength = Math.max(title.length * 0.6, ...title.split(' ').map((word) => word.length));
  const length = Math.max(titleLength, ...cells.map((text) => text.length));
  return Math.min(
    Math.max(length * CHARACTER_WIDTH + CELL_PADDING, MIN_COLUMN_WIDTH),
    MAX_COLUMN_WIDTH,
  );
}

interface CellTextProps {
  text?: string;
  isEmphasized: boolean;
  isCentered?: boolean;
}

function CellText({ text, isEmphasized, isCentered }: CellTextProps) {
  return (
    <Text
      variant="caption"
      tone={isEmphasized ? 'accent' : 'foreground'}
      weight={isEmphasized ? 'semibold' : 'regular'}
      align={isCentered ? 'center' : 'start'}
      numberOfLines={2}
    >
      {text}
    </Text>
  );
}

interface ReportTableProps {
  context: PrintContext;
  table: Table;
}

/** The first column stays in view while the others scroll sideways. */
function TableGrid({ context, table }: ReportTableProps) {
  const { width, fontScale } = useWindowDimensions();
  const titles = table.columns.map(({ title }) => title);
  const bodyRows = [...table.rows, ...(table.totals ? [table.totals] : [])];
  const rows = [titles, ...bodyRows.map((cells) => formatRow(context, table, cells))];
  const widths = titles.map(
    (_, index) => measureColumn(rows.map((texts) => texts[index] ?? '')) * fontScale,
  );
  const isEmphasized = (rowIndex: number) => rowIndex === 0 || rowIndex > table.rows.length;
  const getRowProps = (rowIndex: number) => ({
    className: `flex-row items-center ${rowIndex > 0 ? 'border-t border-line' : ''} ${isEmphasized(rowIndex) ? 'bg-card' : ''}`,
    style: { height: ROW_HEIGHT * Math.max(fontScale, 1) },
  });
  const describeRow = (texts: string[]) =>
    context.format.formatList(texts.map((text, index) => text && `${titles[index]}: ${text}`));

  return (
    <Card padding="none" className="flex-row overflow-hidden">
      <View
        aria-hidden
        className="border-e border-line"
        style={{ width: Math.min(widths[0] ?? 0, width * PINNED_WIDTH_SHARE) }}
      >
        {rows.map(([text], rowIndex) => (
          <View key={rowIndex} {...getRowProps(rowIndex)}>
            <View className="flex-1 px-3">
              <CellText text={text} isEmphasized={isEmphasized(rowIndex)} />
            </View>
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="list" className="grow">
          {rows.map((texts, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              role="listitem"
              aria-label={rowIndex === 0 ? context.format.formatList(titles) : describeRow(texts)}
              {...getRowProps(rowIndex)}
            >
              {table.columns.slice(1).map(({ type }, index) => (
                <View key={index} className="grow px-2" style={{ width: widths[index + 1] }}>
                  <CellText
                    text={texts[index + 1]}
                    isEmphasized={isEmphasized(rowIndex)}
                    isCentered={isNumeric(type)}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

/** Shows the first rows, and more on request. The totals always cover every row. */
export function ReportTable({ context, table }: ReportTableProps) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_ROW_COUNT);
  const rowCount = table.rows.length;

  return (
    <>
      <SectionHeader title={table.title} trailing={<Chip label={String(rowCount)} />} />
      {rowCount > 0 && table.columns.length > MAX_VISIBLE_COLUMN_COUNT && (
        <Text variant="micro" tone="muted" className="-mb-1">
          {t('reports.scrollHint')}
        </Text>
      )}
      {rowCount === 0 ? (
        <Card>
          <Text tone="muted">{t('reports.noRows')}</Text>
        </Card>
      ) : (
        <TableGrid context={context} table={{ ...table, rows: table.rows.slice(0, shownCount) }} />
      )}
      {rowCount > shownCount && (
        <Button
          variant="link"
          label={t('reports.showMore', { value: shownCount, total: rowCount })}
          onPress={() => setShownCount(shownCount + FURTHER_ROW_COUNT)}
        />
      )}
    </>
  );
}
