import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { useIsSubmitQueued } from '../../hooks/sheets';
import type { Lesson } from '../../hooks/timetable';
import { getLessonStatus, isMissedBy } from './lessons';

const APPEARANCES = {
  submitted: { tone: 'success', icon: Check },
  queued: { tone: 'info', icon: CloudOff },
  current: { tone: 'accent', icon: Radio },
  upcoming: {},
  absent: {},
  draft: { tone: 'warning', icon: Pencil },
  missing: { tone: 'danger', icon: CircleAlert },
} as const;

interface LessonStatusChipProps {
  lesson: Lesson;
  now: Date;
  staffId?: string;
}

export function LessonStatusChip({ lesson, now, staffId }: LessonStatusChipProps) {
  const { t } = useTranslation();
  const isSubmitQueued = useIsSubmitQueued(lesson.sheet_id);
  const lessonStatus = isMissedBy(lesson, staffId) ? 'absent' : getLessonStatus(lesson, now);
  const status = isSubmitQueued ? 'queued' : lessonStatus;

  return <Chip label={t(`timetable.status.${status}`)} {...APPEARANCES[status]} />;
}
