import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import type { OpenPass } from '../../hooks/passes';
import { useSchoolClock } from '../../utils';

const OVERDUE_SECONDS = 10 * 60;

/** The pass's destination with the minutes and seconds since it started. */
export function PassTimer({ pass }: { pass: OpenPass }) {
  const { t } = useTranslation();
  const { getNow } = useSchoolClock();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), 1_000);
    return () => clearInterval(timer);
  }, [getNow]);

  const seconds = Math.max(0, Math.floor((now.getTime() - Date.parse(pass.started_at)) / 1_000));
  const duration = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Chip
      icon={Timer}
      tone={seconds < OVERDUE_SECONDS ? 'warning' : 'danger'}
      label={`${t(`passes.destinations.${pass.destination}`)} ${duration}`}
      className="self-start"
    />
  );
}
