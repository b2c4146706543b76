import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Screen } from '../../components';
import { useProfile } from '../../hooks/profile';
import { getFirstName, getTimeInZone, isolateText, useFormat, useNow, useToday } from '../../utils';
import { NotificationBell } from '../notifications/NotificationBell';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { ExactAlarmBanner } from '../reminders/ExactAlarmBanner';

interface HomeLayoutProps {
  /** The default is a greeting. */
  title?: string;
  /** Follows today's date in the subtitle. */
  detail?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every role's first screen. */
export function HomeLayout({ title, detail, footer, children }: HomeLayoutProps) {
  const { t } = useTranslation();
  const { formatFullDate, formatList } = useFormat();
  const { full_name, school } = useProfile();
  const today = useToday();
  const isMorning = getTimeInZone(useNow(), school.timezone) < '12:00';
  const greeting = t(isMorning ? 'home.morningGreeting' : 'home.afternoonGreeting', {
    name: isolateText(getFirstName(full_name)),
  });

  return (
    <Screen
      title={title ?? greeting}
      subtitle={formatList([formatFullDate(today), detail])}
      leading={<Avatar name={full_name} size={44} />}
      footer={footer}
      actions={<NotificationBell />}
    >
      <PermissionBanner />
      <ExactAlarmBanner />
      {children}
    </Screen>
  );
}
