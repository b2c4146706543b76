import Repeat from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, SectionHeader, Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { ASSIGNMENT_ICONS } from './assignmentIcons';
import { TeachingCard } from './TeachingCard';

export function AssignmentsSection({ account }: { account: Schemas['StaffAccount'] }) {
  const { t } = useTranslation();
  const { assignments, assignment_kinds, cover_exempt, exempt_reason } = account;
  const duties = assignment_kinds.filter((kind) => kind !== 'teach');

  return (
    <>
      <SectionHeader title={t('staff.assignments')} />
      {assignments.length === 0 && <Text tone="muted">{t('staff.detail.noAssignments')}</Text>}
      <TeachingCard assignments={assignments.filter(({ kind }) => kind === 'teach')} />
      {(duties.length > 0 || cover_exempt) && (
        <ListCard>
          {duties.map((kind) => (
            <ListRow
              key={kind}
              leading={<Avatar icon={ASSIGNMENT_ICONS[kind]} />}
              title={t(`staff.kinds.${kind}`)}
              subtitle={t(`staff.kindHints.${kind}`)}
            />
          ))}
          {cover_exempt && (
            <ListRow
              leading={<Avatar icon={Repeat} tone="info" />}
              title={t('staff.exempt')}
              subtitle={exempt_reason ?? undefined}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
