import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useSetupProgress } from '../../hooks/setup';
import { OutsideTermBanner } from '../setup/OutsideTermBanner';

/** Says why today is not a school day. */
export function NoSchoolBanner({ holidayName }: { holidayName: string | null }) {
  const { t } = useTranslation();
  const progress = useSetupProgress({ enabled: !holidayName }).data;
  if (!holidayName && progress?.is_today_in_term === false) return <OutsideTermBanner />;

  return (
    <Banner
      icon={CalendarOff}
      title={holidayName ?? t('dashboard.noSchoolTitle')}
      message={t('dashboard.noSchoolMessage')}
    />
  );
}
