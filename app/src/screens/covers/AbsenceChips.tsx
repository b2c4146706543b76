import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useConfirm, useIsOnline, useToast } from '../../components';
import { useCancelAbsence, type Absence } from '../../hooks/covers';
import { isolateText, useFormat } from '../../utils';

const CHIP_CLASS_NAME =
  'min-h-11 max-w-full flex-row items-center gap-2 rounded-full bg-danger/15 px-4 py-1';

interface AbsenceChipProps {
  absence: Absence;
  date: string;
  canCancel: boolean;
}

function AbsenceChip({ absence, date, canCancel }: AbsenceChipProps) {
  const { t } = useTranslation();
  const { formatList, formatShortDate, formatFullDate } = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const cancellation = useCancelAbsence(date);
  const { first_period_index: first, last_period_index: last, teacher } = absence;
  const label = formatList([
    teacher.full_name,
    first !== null && [...new Set([first, last])].join('–'),
    absence.ends_on > date && t('covers.absence.until', { date: formatShortDate(absence.ends_on) }),
  ]);
  const text = (
    <Text variant="label" tone="danger" className="shrink">
      {label}
    </Text>
  );

  async function cancelAbsence() {
    const isConfirmed = await confirm({
      title: t('covers.absence.cancelTitle', { name: isolateText(teacher.full_name) }),
      message:
        absence.starts_on === absence.ends_on
          ? t('covers.absence.cancelMessage')
          : t('covers.absence.cancelFromDateMessage', { date: formatFullDate(date) }),
      confirmLabel: t('covers.absence.cancelConfirm'),
      cancelLabel: t('common.actions.back'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The chip unmounts with its absence, after which mutate's callbacks would not run.
    await cancellation
      .mutateAsync(absence.id)
      .then(() => toast.showSuccess(t('covers.absence.cancelled')), toast.showError);
  }

  if (!canCancel) return <View className={CHIP_CLASS_NAME}>{text}</View>;
  return (
    <Touchable
      aria-label={t('covers.absence.cancel', { name: label })}
      disabled={!isOnline || cancellation.isPending}
      onPress={cancelAbsence}
      className={CHIP_CLASS_NAME}
    >
      {text}
      <Icon icon={X} tone="danger" size={16} />
    </Touchable>
  );
}

interface AbsenceChipsProps {
  absences: Absence[];
  date: string;
  /** Omit for a leader who may only read. */
  onAdd?: () => void;
}

export function AbsenceChips({ absences, date, onAdd }: AbsenceChipsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View className="gap-2">
      <Text role="heading" variant="caption" tone="muted">
        {t('covers.distribution.absentTeachers')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {absences.map((absence) => (
          <AbsenceChip key={absence.id} absence={absence} date={date} canCancel={Boolean(onAdd)} />
        ))}
        {onAdd && (
          <Touchable
            aria-label={t('covers.absence.add')}
            disabled={!isOnline}
            onPress={onAdd}
            className="h-11 w-11 items-center justify-center rounded-full bg-control"
          >
            <Icon icon={Plus} tone="accent" />
          </Touchable>
        )}
      </View>
    </View>
  );
}
