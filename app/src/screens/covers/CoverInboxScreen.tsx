import type { StaticScreenProps } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, List, MetricTile, QueryView, Screen, Skeleton } from '../../components';
import { useCoverInbox, type Cover } from '../../hooks/covers';
import { useNow } from '../../utils';
import { hasEnded } from '../timetable/lessons';
import { InboxCard } from './InboxCard';

const skeleton = (
  <>
    <Skeleton height={92} />
    <Skeleton height={20} width="30%" />
    <Skeleton height={196} />
    <Skeleton height={196} />
  </>
);

/** `coverId` puts that cover first: the one whose notification was tapped. */
export function CoverInboxScreen({ route }: StaticScreenProps<{ coverId?: string } | undefined>) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useCoverInbox();
  const covers = query.data?.covers ?? [];
  const upcoming = covers.filter((cover) => !hasEnded(cover, now));
  const ended = covers.filter((cover) => hasEnded(cover, now)).reverse();
  const isOpened = ({ id }: Cover) => id === route.params?.coverId;
  const count = upcoming.filter(({ state }) => state === 'assigned').length;
  const subtitle = count > 0 ? t('covers.inbox.pending', { count }) : t('covers.inbox.upToDate');

  return (
    <Screen title={t('covers.inbox.title')} subtitle={query.data && subtitle}>
      <QueryView query={query} skeleton={skeleton}>
        {({ week_count, weekly_limit, term_count }) => (
          <List
            variant="cards"
            items={[
              ...upcoming.filter(isOpened),
              ...upcoming.filter((cover) => !isOpened(cover)),
              ...ended,
            ]}
            getKey={({ id }) => id}
            getSectionTitle={(cover) =>
              t(hasEnded(cover, now) ? 'covers.inbox.past' : 'covers.inbox.upcoming')
            }
            renderItem={(cover) => (
              <InboxCard key={cover.id} cover={cover} isEnded={hasEnded(cover, now)} />
            )}
            onRefresh={query.refetch}
            emptyContent={
              <EmptyState
                icon={Repeat2}
                title={t('covers.inbox.emptyTitle')}
                message={t('covers.inbox.emptyMessage')}
              />
            }
            header={
              <View className="flex-row gap-3">
                <MetricTile
                  label={t('covers.thisWeek')}
                  icon={Repeat2}
                  value={week_count}
                  detail={t('common.ofTotal', { total: weekly_limit })}
                  progress={week_count / weekly_limit}
                />
                <MetricTile
                  label={t('covers.thisTerm')}
                  icon={CalendarRange}
                  tone="info"
                  value={term_count}
                />
              </View>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
