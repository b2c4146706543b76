import CircleSlash from 'lucide-react-native/icons/circle-slash';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../components';
import type { PlannedCover } from '../../hooks/covers';
import type { StatusTone } from '../../theme';
import { isolateText, useFormat } from '../../utils';
import { findChange } from './choices';
import { useCoverLabels } from './useCoverLabels';

/** Who takes the lesson, and why. */
interface CoverStatus {
  tone: StatusTone;
  title: string;
  detail?: string;
  teacherName?: string;
  icon?: IconComponent;
  actionLabel?: string;
}

export function useCoverStatus(cover: PlannedCover, isEnded: boolean): CoverStatus {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { formatTeacher, formatLoad } = useCoverLabels();
  const { proposal, teacher } = cover;
  const isChanged = findChange(cover) !== undefined;
  const notNeeded = {
    tone: 'info',
    icon: CircleSlash,
    title: t('covers.states.not_needed'),
  } as const;
  const vacant = { tone: 'danger', icon: UserX } as const;
  const describeTeacher = (fullName: string) => ({
    teacherName: fullName,
    title: formatTeacher(fullName),
  });

  if (proposal && isChanged) {
    const replacement =
      teacher && t('covers.distribution.replaces', { name: isolateText(teacher.full_name) });
    if (proposal.teacher) {
      const reasonKey = proposal.is_manual
        ? 'covers.distribution.manual'
        : 'covers.distribution.fewest';
      const reason = t(reasonKey, { load: formatLoad(proposal.teacher) });
      return {
        ...describeTeacher(proposal.teacher.full_name),
        tone: 'accent',
        detail: formatList([reason, replacement]),
      };
    }
    const detail = formatList([t('covers.distribution.unconfirmed'), replacement]);
    if (proposal.state === 'not_needed') return { ...notNeeded, detail };
    return { ...vacant, title: t('covers.distribution.leftOpen'), detail };
  }

  if (teacher) {
    const tone = cover.state === 'acknowledged' ? 'success' : 'warning';
    return {
      ...describeTeacher(teacher.full_name),
      tone,
      detail: t(`covers.states.${cover.state}`),
    };
  }
  if (cover.is_co_taught)
    return { ...notNeeded, icon: Users, detail: t('covers.distribution.coTaught') };
  if (cover.state === 'not_needed') return notNeeded;
  if (isEnded) {
    return {
      ...vacant,
      title: t('covers.distribution.missed'),
      actionLabel: t('covers.distribution.record'),
    };
  }
  if (!proposal) return { ...vacant, title: t('covers.distribution.awaitingLeader') };
  if (proposal.is_manual) return { ...vacant, title: t('covers.distribution.leftOpen') };

  const exclusions = proposal.exclusions.map(({ reason, count }) =>
    t(`covers.exclusionCounts.${reason}`, { total: count }),
  );
  return {
    ...vacant,
    title: t('covers.distribution.nobodyEligible'),
    detail: formatList(exclusions),
    actionLabel: t('covers.distribution.why'),
  };
}
