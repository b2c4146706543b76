import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '../../components';
import type { CoverPlan } from '../../hooks/covers';
import { AbsenceChips } from './AbsenceChips';
import { CoverSections } from './CoverSections';

interface CoverPlanViewProps {
  plan: CoverPlan;
  /** Omit both for a leader who may only read. */
  onAddAbsence?: () => void;
  onChangeCover?: (coverId: string) => void;
}

export function CoverPlanView({ plan, onAddAbsence, onChangeCover }: CoverPlanViewProps) {
  const { t } = useTranslation();
  const hasAbsences = plan.absences.length > 0;

  function getEmptyState(): EmptyStateProps {
    if (!plan.is_school_day) {
      const title = plan.holiday_name ?? t('covers.distribution.noSchoolTitle');
      return { icon: CalendarOff, title, message: t('covers.distribution.noSchoolMessage') };
    }
    if (hasAbsences) {
      const title = t('covers.distribution.noLessonsTitle');
      return { icon: CircleCheck, title, message: t('covers.distribution.noLessonsMessage') };
    }
    return {
      icon: UserCheck,
      title: t('covers.distribution.emptyTitle'),
      message: t(`covers.distribution.${onAddAbsence ? 'emptyMessage' : 'emptyReadOnly'}`),
    };
  }

  return (
    <>
      {(hasAbsences || plan.covers.length > 0) && (
        <AbsenceChips absences={plan.absences} date={plan.date} onAdd={onAddAbsence} />
      )}
      {plan.covers.length > 0 ? (
        <CoverSections covers={plan.covers} onChange={onChangeCover} />
      ) : (
        <EmptyState {...getEmptyState()} />
      )}
    </>
  );
}
