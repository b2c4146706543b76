import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, SectionHeader, SelectSheet, SwitchRow } from '../../components';
import { useHasLessons } from '../../hooks/reminders';
import { useAdapters } from '../../services/device/AdaptersContext';
import { usePreferencesStore } from '../../store/preferences';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { useExactAlarmGuide } from './useExactAlarmGuide';

const LEAD_MINUTES_CHOICES = [1, 2, 5, 10, 15, 30];

export function ReminderSettings() {
  const { t } = useTranslation();
  const { needsExactAlarmConsent } = useAdapters().notifications;
  const hasLessons = useHasLessons();
  const openExactAlarmGuide = useExactAlarmGuide();
  const isEnabled = usePreferencesStore((state) => state.areRemindersEnabled);
  const leadMinutes = usePreferencesStore((state) => state.reminderLeadMinutes);
  const [isChoosing, setIsChoosing] = useState(false);
  const formatLeadTime = (count: number) => t('reminders.minutesBefore', { count });

  if (!hasLessons) return <PermissionBanner />;
  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      <PermissionBanner />
      <ListCard>
        <SwitchRow
          leading={<Avatar icon={BellRing} />}
          title={t('reminders.enable')}
          subtitle={t('reminders.enableHint')}
          value={isEnabled}
          onChange={(areRemindersEnabled) => usePreferencesStore.setState({ areRemindersEnabled })}
        />
        {isEnabled && (
          <ListRow
            leading={<Avatar icon={Timer} />}
            title={t('reminders.leadTime')}
            subtitle={formatLeadTime(leadMinutes)}
            onPress={() => setIsChoosing(true)}
          />
        )}
        {isEnabled && needsExactAlarmConsent && (
          <ListRow
            leading={<Avatar icon={AlarmClock} />}
            title={t('reminders.exactAlarms.title')}
            subtitle={t('reminders.exactAlarms.message')}
            onPress={openExactAlarmGuide}
          />
        )}
      </ListCard>
      <SelectSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('reminders.leadTime')}
        options={LEAD_MINUTES_CHOICES.map((value) => ({ value, label: formatLeadTime(value) }))}
        value={leadMinutes}
        onChange={(reminderLeadMinutes) => usePreferencesStore.setState({ reminderLeadMinutes })}
      />
    </>
  );
}
