import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FieldFrame,
  IconButton,
  Input,
  ListCard,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
  useIsOnline,
} from '../../components';
import { useVisitAutosave } from '../../hooks/visitDrafts';
import type { Visit } from '../../hooks/visits';
import { getItemTitle, NOTE_MAX_LENGTH } from '../../utils';
import { DeleteVisitButton } from './DeleteVisitButton';
import { RatingRow } from './RatingRow';
import { countRatedItems, NOTE_FIELDS } from './rubric';
import { VisitFooter } from './VisitFooter';
import { VisitHeader } from './VisitHeader';

export function VisitEditor({ storedVisit }: { storedVisit: Visit }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const autosave = useVisitAutosave(storedVisit.id);
  const { draft, addEdits } = autosave;
  const ratings = { ...storedVisit.ratings, ...draft?.ratings };
  const visit = { ...storedVisit, ...draft, ratings };

  return (
    <Screen
      title={t('visits.editor.title')}
      actions={
        <IconButton
          icon={CalendarClock}
          label={t('visits.form.reschedule')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('RescheduleVisit', { visit })}
        />
      }
      footer={<VisitFooter visit={visit} autosave={autosave} />}
    >
      <ScrollBody>
        {!isOnline && <Banner tone="warning" message={t('visits.editor.offline')} />}
        {visit.is_lesson_unavailable && (
          <Banner tone="warning" message={t('visits.editor.lessonUnavailable')} />
        )}
        <VisitHeader visit={visit} />
        <Text variant="caption" tone="muted">
          {t('visits.scale')}
        </Text>
        {visit.rubric.map((section) => (
          <Fragment key={section.id}>
            <SectionHeader
              title={getItemTitle(section, i18n.language)}
              trailing={
                <Text variant="caption" tone="accent">
                  {t('common.countOfTotal', {
                    value: countRatedItems(section.items, ratings),
                    total: section.items.length,
                  })}
                </Text>
              }
            />
            <ListCard>
              {section.items.map((item) => (
                <RatingRow key={item.id} item={item} rating={ratings[item.id]} onEdit={addEdits} />
              ))}
            </ListCard>
          </Fragment>
        ))}
        {NOTE_FIELDS.map((name) => (
          <FieldFrame key={name} label={t(`visits.${name}`)}>
            <Input
              multiline
              aria-label={t(`visits.${name}`)}
              maxLength={NOTE_MAX_LENGTH}
              value={visit[name]}
              onChangeText={(text) => addEdits({ [name]: text })}
            />
          </FieldFrame>
        ))}
        <DeleteVisitButton visitId={visit.id} />
      </ScrollBody>
    </Screen>
  );
}
