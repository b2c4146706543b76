import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Banner, Button, QueryList, Screen, useIsOnline } from '../../components';
import { useBellSchedules } from '../../hooks/calendar';
import { useToday } from '../../utils';
import { BellScheduleCard } from './BellScheduleCard';
import { createScheduleDraft } from './drafts';

export function BellSchedulesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const query = useBellSchedules();
  const schedules = query.data;

  return (
    <Screen
      title={t('bells.title')}
      footer={
        schedules && (
          <Button
            icon={Plus}
            label={t(schedules.length > 0 ? 'bells.addDated' : 'bells.addDefault')}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('BellScheduleForm', {
                schedule: createScheduleDraft(schedules, today),
              })
            }
          />
        )
      }
    >
      <QueryList
        query={query}
        variant="cards"
        getKey={(schedule) => schedule.id}
        renderItem={(schedule) => <BellScheduleCard schedule={schedule} />}
        footer={<Banner message={t('bells.datedHint')} />}
        empty={{ icon: Bell, title: t('bells.emptyTitle'), message: t('bells.emptyMessage') }}
      />
    </Screen>
  );
}
