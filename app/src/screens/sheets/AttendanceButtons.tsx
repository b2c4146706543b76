import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { applyAlpha, attendanceTones, colors } from '../../theme';
import { MarkButton } from './MarkButton';

type Attendance = Schemas['Attendance'];

export const ATTENDANCE_VALUES: Attendance[] = ['present', 'absent', 'late', 'excused'];

interface AttendanceButtonsProps {
  studentName: string;
  value: Attendance;
  disabled: boolean;
  onChange: (value: Attendance) => void;
}

export function AttendanceButtons({
  studentName,
  value,
  disabled,
  onChange,
}: AttendanceButtonsProps) {
  const { t } = useTranslation();
  // Present is the default, so it is tinted and only the exceptions are solid.
  const tone = attendanceTones[value];
  const selectedColor = value === 'present' ? applyAlpha(colors[tone], 0.16) : colors[tone];
  const selectedTextTone = value === 'present' ? tone : 'inverse';

  return (
    <View
      role="radiogroup"
      aria-label={studentName}
      className="flex-1 flex-row rounded-control bg-inset"
    >
      {ATTENDANCE_VALUES.map((option) => (
        <MarkButton
          key={option}
          role="radio"
          label={t('sheets.markLabel', { studentName, mark: t(`common.attendance.${option}`) })}
          isSelected={option === value}
          selectedColor={selectedColor}
          disabled={disabled}
          onPress={() => onChange(option)}
          className="flex-1"
        >
          <Text
            variant="caption"
            weight={option === value ? 'semibold' : 'regular'}
            tone={option === value ? selectedTextTone : 'muted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {t(`sheets.attendance.${option}`)}
          </Text>
        </MarkButton>
      ))}
    </View>
  );
}
