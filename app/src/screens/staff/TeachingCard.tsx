import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, ListCard, ListRow } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { ASSIGNMENT_ICONS } from './assignmentIcons';

type Assignment = Schemas['StaffAssignment'];

function isSameGroup(first: Assignment, second: Assignment): boolean {
  return first.subject === second.subject && first.is_timetabled === second.is_timetabled;
}

/** One row per subject and source, with its classes. */
export function TeachingCard({ assignments }: { assignments: Assignment[] }) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();
  const groupHeads = assignments.filter(
    (assignment) => assignments.find((other) => isSameGroup(assignment, other)) === assignment,
  );
  const formatClasses = (head: Assignment) =>
    formatList(
      assignments.map(
        (other) =>
          isSameGroup(head, other) && other.school_class && formatClass(other.school_class),
      ),
    );

  if (assignments.length === 0) return null;
  return (
    <ListCard>
      {groupHeads.map((head) => (
        <ListRow
          key={`${head.subject}:${head.is_timetabled}`}
          leading={<Avatar icon={ASSIGNMENT_ICONS.teach} />}
          title={head.subject ?? ''}
          subtitle={formatClasses(head)}
          trailing={
            head.is_timetabled && <Chip icon={Lock} label={t('staff.detail.fromTimetable')} />
          }
        />
      ))}
    </ListCard>
  );
}
