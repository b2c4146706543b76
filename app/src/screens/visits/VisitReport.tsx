import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, ListCard, ProgressBar, ScrollBody, Text } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useVisitDraft } from '../../hooks/visitDrafts';
import type { Visit } from '../../hooks/visits';
import { getItemTitle, getRatingLevel, MAX_RATING, RATING_TONES, useFormat } from '../../utils';
import { DeleteVisitButton } from './DeleteVisitButton';
import { RatingChip } from './RatingChip';
import { NOTE_FIELDS } from './rubric';
import { VisitHeader } from './VisitHeader';

const NOTE_STYLES = {
  strengths: { icon: ThumbsUp, tone: 'success' },
  recommendations: { icon: Lightbulb, tone: 'info' },
} as const;

/** Shows the edits that were still unsent when the visit was completed on another phone. */
function UnsentEditsCard({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const { draft, discardDraft } = useVisitDraft(visitId);
  if (!draft) return null;

  return (
    <Card tone="warning" className="gap-2">
      <Text variant="label">{t('visits.report.unsent')}</Text>
      {NOTE_FIELDS.filter((name) => draft[name]).map((name) => (
        <Text key={name} selectable>
          {draft[name]}
        </Text>
      ))}
      <Button variant="secondary" label={t('common.form.discard')} onPress={discardDraft} />
    </Card>
  );
}

function SectionCard({ visit, section }: { visit: Visit; section: Visit['rubric'][number] }) {
  const { t, i18n } = useTranslation();
  const { formatNumber } = useFormat();
  const title = getItemTitle(section, i18n.language);
  const average = visit.section_averages[section.id];

  return (
    <ListCard>
      <View className="gap-2 py-3">
        <View className="flex-row items-center gap-3">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          {average ? (
            <Text variant="label">
              {t('common.countOfTotal', { value: formatNumber(average, 1), total: MAX_RATING })}
            </Text>
          ) : null}
        </View>
        {average ? (
          <ProgressBar
            label={title}
            progress={average / MAX_RATING}
            tone={RATING_TONES[getRatingLevel(average)]}
          />
        ) : null}
      </View>
      {section.items.map((item) => (
        <View key={item.id} className="flex-row items-center gap-3 py-2.5">
          <Text className="flex-1">{getItemTitle(item, i18n.language)}</Text>
          <RatingChip rating={visit.ratings[item.id] ?? 'not_observed'} />
        </View>
      ))}
    </ListCard>
  );
}

export function VisitReport({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isTeacher = useProfile().id === visit.teacher.id;

  return (
    <ScrollBody>
      <UnsentEditsCard visitId={visit.id} />
      <VisitHeader visit={visit}>
        {visit.average_rating !== null && (
          <View className="mt-1 flex-row items-center gap-2 border-t border-line pt-2">
            <Text variant="metric">{formatNumber(visit.average_rating, 1)}</Text>
            <Text tone="muted" className="flex-1">
              {t('common.ofTotal', { total: MAX_RATING })}
            </Text>
            <RatingChip rating={getRatingLevel(visit.average_rating)} />
          </View>
        )}
      </VisitHeader>
      {NOTE_FIELDS.filter((name) => visit[name].trim()).map((name) => (
        <Card key={name} tone={NOTE_STYLES[name].tone} className="gap-1">
          <View className="flex-row items-center gap-2">
            <Icon {...NOTE_STYLES[name]} size={18} />
            <Text role="heading" variant="label">
              {t(`visits.${name}`)}
            </Text>
          </View>
          <Text selectable>{visit[name].trim()}</Text>
        </Card>
      ))}
      {visit.rubric.map((section) => (
        <SectionCard key={section.id} visit={visit} section={section} />
      ))}
      {!isTeacher && <DeleteVisitButton visitId={visit.id} />}
    </ScrollBody>
  );
}
