import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, type Option, type QueryState } from '../../components';
import { useClassOptions, useColleagueOptions } from '../../hooks/directory';
import type { TimetableOwner } from '../../hooks/timetable';
import { OwnerPicker } from './OwnerPicker';
import { WeekSkeleton, WeekView } from './WeekView';

interface OwnerWeekViewProps {
  weekStart: string;
  ownerField: keyof TimetableOwner;
  ownersQuery: QueryState<Option[]>;
  label: string;
  emptyTitle: string;
}

/** A picker of classes or teachers above the chosen one's week. The first is chosen initially. */
function OwnerWeekView({
  weekStart,
  ownerField,
  ownersQuery,
  label,
  emptyTitle,
}: OwnerWeekViewProps) {
  const { t } = useTranslation();
  const [ownerId, setOwnerId] = useState<string>();

  return (
    <QueryView
      query={ownersQuery}
      skeleton={<WeekSkeleton />}
      empty={{ title: emptyTitle, message: t('timetable.noOwnersMessage') }}
      hideOfflineBanner
    >
      {(options) => {
        const owner = options.find(({ value }) => value === ownerId) ?? options[0];
        return (
          <>
            <OwnerPicker
              label={label}
              options={options}
              value={owner?.value}
              onChange={setOwnerId}
            />
            <WeekView weekStart={weekStart} owner={{ [ownerField]: owner?.value }} />
          </>
        );
      }}
    </QueryView>
  );
}

export function ClassWeekView({ weekStart }: { weekStart: string }) {
  const { t } = useTranslation();
  const classesQuery = useClassOptions();

  return (
    <OwnerWeekView
      weekStart={weekStart}
      ownerField="class_id"
      ownersQuery={classesQuery}
      label={t('common.labels.class')}
      emptyTitle={t('timetable.noClassesTitle')}
    />
  );
}

export function TeacherWeekView({ weekStart }: { weekStart: string }) {
  const { t } = useTranslation();
  // Deputies and counsellors can be timetabled too, so the list is not limited to one role.
  const staffQuery = useColleagueOptions();

  return (
    <OwnerWeekView
      weekStart={weekStart}
      ownerField="teacher_id"
      ownersQuery={staffQuery}
      label={t('common.labels.teacher')}
      emptyTitle={t('timetable.noTeachersTitle')}
    />
  );
}
