import Hand from 'lucide-react-native/icons/hand';
import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Icon, Text } from '../../components';
import { useAttendanceTotals } from '../../hooks/sheets';
import type { Schemas } from '../../services/api/types';
import { attendanceTones } from '../../theme';
import { ATTENDANCE_VALUES } from './AttendanceButtons';

export function SheetTotals({ sheet }: { sheet: Schemas['Sheet'] }) {
  const { t } = useTranslation();
  const totals = useAttendanceTotals(sheet);
  const shownValues = ATTENDANCE_VALUES.filter((value) => value === 'present' || totals[value] > 0);

  // One line of constant height: a second line would move the rows under the teacher's thumb.
  return (
    <View className="flex-row items-center gap-1.5">
      {shownValues.map((value) => (
        <Chip
          key={value}
          tone={attendanceTones[value]}
          label={t(`sheets.totals.${value}`, { total: totals[value] })}
          className="shrink"
        />
      ))}
      <View aria-hidden className="h-6 flex-1 flex-row flex-wrap justify-end overflow-hidden">
        {/* The legend wraps behind this spacer, out of view, when the chips leave it no room. */}
        <View className="h-6 w-px" />
        <View className="h-6 flex-row items-center gap-1">
          <Icon icon={Hand} tone="muted" size={14} />
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {t('sheets.legend.participation')}
          </Text>
          <Icon icon={Smile} tone="muted" size={14} />
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {t('sheets.legend.behaviour')}
          </Text>
        </View>
      </View>
    </View>
  );
}
