import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Chip, Text, useConfirm, useIsOnline, useToast } from '../../components';
import { useRecordAbsenceFollowUp } from '../../hooks/counselling';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { useCaseAction } from '../cases/useCaseAction';
import { StudentListRow } from '../students/StudentListRow';

const THRESHOLD_TONES = { 3: 'info', 5: 'warning', 10: 'danger' } as const;

export function AbsenceAlertCard({ alert }: { alert: Schemas['AbsenceAlert'] }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const recordFollowUp = useRecordAbsenceFollowUp();
  const { student, threshold } = alert;
  const caseAction = useCaseAction(alert, {
    topic: t('counsellorHome.alerts.caseTopic'),
    source: { absence_threshold: threshold },
  });

  async function confirmFollowUp() {
    const isConfirmed = await confirm({
      title: t('counsellorHome.alerts.followUpQuestion', { name: student.full_name }),
      message: t('counsellorHome.alerts.followUpMessage'),
    });
    if (!isConfirmed) return;
    recordFollowUp.mutate({ student_id: student.id, threshold }, { onError: toast.showError });
  }

  return (
    <Card padding="none" className="gap-2.5 px-4 pb-3">
      <View>
        <StudentListRow
          student={student}
          onPress={() => navigation.navigate('StudentProfile', { studentId: student.id })}
        />
        <View className="flex-row flex-wrap items-center gap-2">
          <Chip
            tone={THRESHOLD_TONES[threshold]}
            icon={CalendarX}
            label={t('counsellorHome.alerts.dayCount', { count: alert.day_count })}
          />
          <Text variant="caption" tone="muted">
            {t('counsellorHome.alerts.lastDate', { date: formatShortDate(alert.last_date) })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button {...caseAction} variant="secondary" size="small" className="grow" />
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={t('counsellorHome.alerts.followUp')}
          disabled={!useIsOnline() || recordFollowUp.isPending}
          onPress={confirmFollowUp}
        />
      </View>
    </Card>
  );
}
