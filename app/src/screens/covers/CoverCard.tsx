import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Text, useIsCompact, useIsOnline } from '../../components';
import type { PlannedCover } from '../../hooks/covers';
import { getFirstName, useFormat } from '../../utils';
import { useCoverLabels } from './useCoverLabels';
import { useCoverStatus } from './useCoverStatus';

interface CoverCardProps {
  cover: PlannedCover;
  isEnded: boolean;
  /** Omit for a leader who may only read. */
  onChange?: () => void;
}

export function CoverCard({ cover, isEnded, onChange }: CoverCardProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const { formatList } = useFormat();
  const { formatTitle, formatSubjects, formatTeacher } = useCoverLabels();
  const status = useCoverStatus(cover, isEnded);
  const actionLabel = status.actionLabel ?? t('common.actions.change');

  return (
    <Card
      padding="none"
      tone={status.tone === 'danger' && !isEnded ? 'danger' : undefined}
      className="gap-2 px-4 py-3"
      testID="cover-card"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {formatTitle(cover)}
        </Text>
        <Text variant="caption" tone="muted" className="shrink">
          {formatList([
            formatSubjects(cover),
            formatTeacher(getFirstName(cover.absent_teacher.full_name)),
          ])}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        {!isCompact && <Avatar name={status.teacherName} icon={status.icon} tone={status.tone} />}
        <View className="flex-1">
          <Text variant="label" tone={status.tone}>
            {status.title}
          </Text>
          {status.detail ? (
            <Text variant="caption" tone="muted">
              {status.detail}
            </Text>
          ) : null}
        </View>
        {onChange && !cover.is_co_taught && (
          <Button
            variant="secondary"
            size="small"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${formatTitle(cover)}`}
            disabled={!isOnline}
            onPress={onChange}
          />
        )}
      </View>
    </Card>
  );
}
