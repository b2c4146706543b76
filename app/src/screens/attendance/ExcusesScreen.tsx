import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryList, Screen, SegmentedControl, useIsOnline } from '../../components';
import { useExcuses } from '../../hooks/attendance';
import { ExcuseCard } from './ExcuseCard';

const VIEWS = ['current', 'finished'] as const;

export function ExcusesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [view, setView] = useState<(typeof VIEWS)[number]>('current');
  const query = useExcuses(view === 'finished');

  return (
    <Screen
      title={t('attendance.excuses.title')}
      footer={
        <Button
          icon={Plus}
          label={t('attendance.excuses.add')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('AddExcuse')}
        />
      }
    >
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`attendance.excuses.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <QueryList
        query={query}
        variant="cards"
        getKey={(excuse) => excuse.id}
        empty={{
          icon: FileCheck,
          title: t(`attendance.excuses.emptyTitles.${view}`),
          message: t('attendance.excuses.emptyMessage'),
        }}
        renderItem={(excuse) => (
          <ExcuseCard
            excuse={excuse}
            onPress={() => navigation.navigate('EditExcuse', { excuse })}
          />
        )}
      />
    </Screen>
  );
}
