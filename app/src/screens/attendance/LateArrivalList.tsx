import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  IconButton,
  QueryList,
  SectionHeader,
  useConfirm,
  useIsOnline,
  useToast,
} from '../../components';
import { useCancelLateArrival, useLateArrivals } from '../../hooks/attendance';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { StudentListRow } from '../students/StudentListRow';

export function LateArrivalList({ date }: { date: string }) {
  const { t } = useTranslation();
  const { formatList, formatPeriod, formatTime } = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const query = useLateArrivals(date);
  const cancelArrival = useCancelLateArrival();

  async function undoArrival({ id, student }: Schemas['LateArrival']) {
    const isConfirmed = await confirm({
      title: t('attendance.late.undoStudent', { name: student.full_name }),
      message: t('attendance.late.undoMessage'),
      confirmLabel: t('attendance.late.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelArrival.mutateAsync(id).catch(toast.showError);
  }

  return (
    <QueryList
      query={query}
      getKey={(arrival) => arrival.id}
      header={
        <SectionHeader
          title={t('attendance.late.listTitle')}
          trailing={
            <Chip
              tone="warning"
              label={t('common.counts.students', { count: query.data?.length ?? 0 })}
            />
          }
        />
      }
      empty={{
        icon: AlarmClock,
        title: t('attendance.late.emptyTitle'),
        message: t('attendance.late.emptyMessage'),
      }}
      renderItem={(arrival) => (
        <StudentListRow
          student={arrival.student}
          detail={formatList([
            formatPeriod(arrival.period_index),
            arrival.recent_count > 1 &&
              t('attendance.late.repeatCount', { count: arrival.recent_count }),
          ])}
          trailing={<Chip tone="warning" label={formatTime(arrival.arrived_at)} />}
          onPress={() => navigation.navigate('StudentProfile', { studentId: arrival.student.id })}
          action={
            <IconButton
              icon={Undo2}
              mirrored
              label={t('attendance.late.undoStudent', { name: arrival.student.full_name })}
              disabled={!isOnline}
              onPress={() => undoArrival(arrival)}
            />
          }
        />
      )}
    />
  );
}
