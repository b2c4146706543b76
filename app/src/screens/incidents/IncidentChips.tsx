import CircleCheck from 'lucide-react-native/icons/circle-check';
import Forward from 'lucide-react-native/icons/forward';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components';
import type { Incident } from '../../hooks/incidents';
import { getSeverityTone } from './categories';

const STATUS_STYLES = {
  recorded: {},
  referred: { tone: 'accent', icon: Forward },
  handled: { tone: 'success', icon: CircleCheck },
} as const;

export function IncidentStatusChip({ status }: Pick<Incident, 'status'>) {
  const { t } = useTranslation();
  return <Chip {...STATUS_STYLES[status]} label={t(`incidents.statuses.${status}`)} />;
}

export function IncidentChips({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { severity, repeat_count, status } = incident;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip tone={getSeverityTone(severity)} label={t('incidents.severityLevel', { severity })} />
      {repeat_count > 1 && (
        <Chip
          tone="warning"
          icon={Repeat}
          label={t('incidents.repeatCount', { count: repeat_count })}
        />
      )}
      <IncidentStatusChip status={status} />
    </View>
  );
}
