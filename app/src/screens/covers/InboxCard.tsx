import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Chip, Text } from '../../components';
import type { Cover } from '../../hooks/covers';
import { useFormat } from '../../utils';
import { useLessonLabels } from '../timetable/useLessonLabels';
import { AcknowledgeButton } from './AcknowledgeButton';
import { useCoverLabels } from './useCoverLabels';

export function InboxCard({ cover, isEnded }: { cover: Cover; isEnded: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatClass, formatDateTime, formatList } = useFormat();
  const { formatTitle, formatSubjects, formatInsteadOf } = useCoverLabels();
  const { formatRoom } = useLessonLabels();
  const isPending = cover.state === 'assigned' && !isEnded;
  const rooms = [...new Set(cover.lessons.map((lesson) => formatRoom(lesson)))];

  return (
    <Card variant={isPending ? 'hero' : 'regular'} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip
          icon={Clock}
          tone={isEnded ? undefined : 'accent'}
          label={formatDateTime(cover.starts_at)}
        />
        {cover.state === 'acknowledged' && (
          <Chip icon={Check} tone="success" label={t('covers.states.acknowledged')} />
        )}
        {isPending && <Chip tone="warning" label={t('covers.inbox.new')} />}
      </View>
      <View>
        <Text variant={isPending ? 'title' : 'heading'}>{formatTitle(cover)}</Text>
        <Text>{formatInsteadOf(cover)}</Text>
        <Text variant="caption" tone="muted">
          {formatList([formatSubjects(cover), ...rooms])}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {isPending && (
          <View className="grow">
            <AcknowledgeButton coverId={cover.id} />
          </View>
        )}
        {cover.lessons.map(({ sheet_id, school_class }) => (
          <Button
            key={sheet_id}
            variant="secondary"
            size="small"
            className="grow"
            icon={ClipboardCheck}
            label={formatList([
              t('covers.inbox.openSheet'),
              cover.lessons.length > 1 && formatClass(school_class),
            ])}
            onPress={() => navigation.navigate('LessonSheet', { sheetId: sheet_id })}
          />
        ))}
      </View>
    </Card>
  );
}
