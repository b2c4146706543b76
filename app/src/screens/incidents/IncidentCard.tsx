import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import type { Incident } from '../../hooks/incidents';
import { isolateText, useFormat } from '../../utils';
import { StudentListRow } from '../students/StudentListRow';
import { formatCategory } from './categories';
import { IncidentChips } from './IncidentChips';

export function IncidentCard({ incident, onPress }: { incident: Incident; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <Card padding="none" className="px-4 pb-3" onPress={onPress}>
      <StudentListRow student={incident.student} detail={formatDateTime(incident.at)} />
      <View className="gap-2 border-t border-line pt-2.5">
        <View>
          <Text variant="label">{formatCategory(t, incident.category)}</Text>
          {incident.note ? (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {isolateText(incident.note)}
            </Text>
          ) : null}
        </View>
        <IncidentChips incident={incident} />
      </View>
    </Card>
  );
}
