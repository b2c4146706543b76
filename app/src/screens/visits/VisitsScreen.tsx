import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Presentation from 'lucide-react-native/icons/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  QueryList,
  Screen,
  SegmentedControl,
  useIsOnline,
} from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useVisits } from '../../hooks/visits';
import { VisitCard } from './VisitCard';
import { CoverageCard, UnvisitedList } from './VisitCoverage';

const VIEWS = ['scheduled', 'done', 'unvisited'] as const;

function VisitList({ view }: { view: 'scheduled' | 'done' | 'own' }) {
  const { t } = useTranslation();

  return (
    <QueryList
      query={useVisits(view === 'own' ? 'done' : view)}
      variant="cards"
      getKey={(visit) => visit.id}
      renderItem={(visit) => <VisitCard visit={visit} />}
      empty={{
        icon: Presentation,
        title: t(`visits.empty.${view}.title`),
        message: t(`visits.empty.${view}.message`),
      }}
    />
  );
}

function ManagedVisitsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [view, setView] = useState<(typeof VIEWS)[number]>('scheduled');

  return (
    <Screen
      title={t('visits.title')}
      actions={
        <IconButton
          icon={ListChecks}
          label={t('visits.rubric.title')}
          onPress={() => navigation.navigate('VisitRubric')}
        />
      }
      footer={
        <Button
          icon={CalendarPlus}
          label={t('visits.form.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('ScheduleVisit')}
        />
      }
    >
      <CoverageCard />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`visits.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'unvisited' ? <UnvisitedList /> : <VisitList view={view} />}
    </Screen>
  );
}

export function VisitsScreen() {
  const { t } = useTranslation();
  if (useHasPermission('manage_visits')) return <ManagedVisitsScreen />;

  return (
    <Screen title={t('visits.title')} subtitle={t('visits.ownSubtitle')}>
      <VisitList view="own" />
    </Screen>
  );
}
