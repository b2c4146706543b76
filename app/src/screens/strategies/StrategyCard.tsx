import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { Avatar, Card, ListRow, Text } from '../../components';
import { useProfile } from '../../hooks/profile';
import type { StrategyLog } from '../../hooks/strategies';
import { useFormat } from '../../utils';

export function StrategyCard({ log, onPress }: { log: StrategyLog; onPress?: () => void }) {
  const { formatClass, formatList, formatPeriod } = useFormat();
  const isOwn = useProfile().id === log.teacher_id;

  return (
    <Card padding="none" className="px-4" onPress={onPress}>
      <ListRow
        leading={<Avatar icon={Lightbulb} />}
        title={log.strategy}
        subtitle={formatList([
          !isOwn && log.teacher_name,
          log.subject,
          log.school_class && formatClass(log.school_class),
          formatPeriod(log.period_index),
        ])}
      />
      {log.notes ? <Text className="border-t border-line py-2.5">{log.notes}</Text> : null}
    </Card>
  );
}
