import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components';
import { useFormat } from '../../utils';
import { PeriodLabel } from './LessonRow';
import type { PeriodRow } from './week';

interface PeriodGridProps<Day> {
  /** Dates or weekdays, one per column. */
  days: Day[];
  rows: PeriodRow[];
  renderHeader: (day: Day) => ReactNode;
  renderCell: (day: Day, periodIndex: number) => ReactNode;
}

// Widths at a font scale of 1. The grid scrolls sideways rather than cut its labels.
const PERIOD_COLUMN_WIDTH = 40;
const MIN_DAY_COLUMN_WIDTH = 59;
const GRID_MARGIN = 12;

export function PeriodGrid<Day extends string | number>({
  days,
  rows,
  renderHeader,
  renderCell,
}: PeriodGridProps<Day>) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const periodColumnStyle = { width: PERIOD_COLUMN_WIDTH * fontScale };
  const minGridWidth = (PERIOD_COLUMN_WIDTH + MIN_DAY_COLUMN_WIDTH * days.length) * fontScale;
  const gridWidth = Math.max(minGridWidth, windowWidth - 2 * GRID_MARGIN);

  return (
    <ScrollView horizontal className="-mx-4 -mb-2 grow-0">
      <View className="gap-1" style={{ width: gridWidth, marginHorizontal: GRID_MARGIN }}>
        <View className="flex-row gap-1">
          <View style={periodColumnStyle} />
          {days.map((day) => (
            <Fragment key={day}>{renderHeader(day)}</Fragment>
          ))}
        </View>
        {rows.map(({ index, startsAt, recessStartsAt }) => (
          <Fragment key={index}>
            <View className="flex-row gap-1">
              <View className="justify-center" style={periodColumnStyle}>
                <PeriodLabel index={index} startsAt={startsAt} />
              </View>
              {days.map((day) => (
                <Fragment key={day}>{renderCell(day, index)}</Fragment>
              ))}
            </View>
            {recessStartsAt && (
              <Text variant="micro" tone="muted" align="center">
                {t('timetable.recess', { time: formatTime(recessStartsAt) })}
              </Text>
            )}
          </Fragment>
        ))}
      </View>
    </ScrollView>
  );
}
