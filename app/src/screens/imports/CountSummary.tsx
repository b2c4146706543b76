import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, Text } from '../../components';
import type { ImportKind } from '../../hooks/imports';
import type { Schemas } from '../../services/api/types';
import { useTheme } from '../../theme';
import { countFileRows, KIND_ICONS, STATUS_TONES, STATUSES } from './importLabels';

interface CountSummaryProps {
  kind: ImportKind;
  counts: Schemas['ImportCounts'];
  /** Neutral chips that follow the status counts. */
  notes: string[];
}

export function CountSummary({ kind, counts, notes }: CountSummaryProps) {
  const { t } = useTranslation();
  const { getToneColor } = useTheme();
  const statuses = STATUSES.filter((status) => counts[status] > 0);

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {t(`imports.preview.total.${kind}`)}
          </Text>
          <Text variant="metric">{countFileRows(counts)}</Text>
        </View>
        <Avatar icon={KIND_ICONS[kind]} size={52} />
      </View>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {statuses.map((status) => (
          <View
            key={status}
            style={{
              flexGrow: counts[status],
              minWidth: 6,
              backgroundColor: getToneColor(STATUS_TONES[status] ?? 'muted'),
            }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {statuses.map((status) => (
          <Chip
            key={status}
            tone={STATUS_TONES[status]}
            label={t(`imports.statuses.${status}`, { total: counts[status] })}
          />
        ))}
        {notes.map((note) => (
          <Chip key={note} label={note} />
        ))}
      </View>
    </Card>
  );
}
