import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import type { GatePermit } from '../../hooks/gate';
import { useFormat, useNow } from '../../utils';
import type { VerdictBannerProps } from './VerdictBanner';

const MS_PER_MINUTE = 60_000;

/** `isRecorded` distinguishes this gate's own success from a permit that another scan has used. */
export function useVerdict(permit: GatePermit, isRecorded: boolean): VerdictBannerProps {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, formatTimeAgo } = useFormat();
  const now = useNow();
  const { verdict, valid_from, valid_until, used_at } = permit;
  const title = t(`gate.verdicts.${verdict}`, { time: used_at && formatTime(used_at) });

  if (used_at) {
    return isRecorded
      ? {
          tone: 'success',
          icon: DoorOpen,
          title: t('gate.recorded'),
          message: formatDateTime(used_at),
        }
      : {
          tone: 'danger',
          title,
          message: t('gate.usedMessage', { date: formatTimeAgo(used_at, now) }),
        };
  }
  if (verdict === 'valid') {
    const count = Math.max(
      0,
      Math.floor((Date.parse(valid_until) - now.getTime()) / MS_PER_MINUTE),
    );
    const message = t('gate.validMessage', {
      time: formatTime(valid_until),
      duration: t('common.counts.minutes', { count }),
    });
    return { tone: 'success', title, message };
  }
  if (verdict === 'not_yet_valid') {
    const message = t('gate.startsAt', { time: formatDateTime(valid_from) });
    return { tone: 'warning', title, message };
  }
  const message =
    verdict === 'expired'
      ? t('gate.endedAt', { time: formatDateTime(valid_until) })
      : t('gate.referToOffice');
  return { tone: 'danger', title, message };
}
