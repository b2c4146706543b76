import { useTranslation } from 'react-i18next';

import type { ChipProps } from '../../components';
import type { OutOfClassStudent } from '../../hooks/dashboard';
import { attendanceTones } from '../../theme';
import { useFormat, useNow } from '../../utils';
import { StudentRow } from './StudentRow';

export function OutOfClassRow({ student }: { student: OutOfClassStudent }) {
  const { t } = useTranslation();
  const { formatTime, formatTimeAgo } = useFormat();
  const now = useNow();
  const { kind, since, was_present_earlier } = student;

  function getStatus(): ChipProps {
    if (kind === 'left_school')
      return { tone: 'info', label: t('dashboard.outOfClass.leftAt', { time: formatTime(since) }) };
    if (kind === 'on_pass') return { tone: 'warning', label: formatTimeAgo(since, now) };
    return { tone: attendanceTones[kind], label: t(`common.attendance.${kind}`) };
  }

  function getDetail(): string | undefined {
    if (kind === 'on_pass') return t('passes.title');
    const isSkipping = kind === 'absent' && was_present_earlier;
    return isSkipping ? t('dashboard.outOfClass.presentEarlier') : undefined;
  }

  return <StudentRow student={student} detail={getDetail()} status={getStatus()} />;
}
