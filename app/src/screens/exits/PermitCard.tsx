import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '../../components';
import type { Permit } from '../../hooks/exits';
import { useHasPermission } from '../../hooks/profile';
import { useNow } from '../../utils';
import { StudentListRow } from '../students/StudentListRow';
import { DecisionButtons } from './DecisionButtons';
import { getPermitStatus } from './permitStatus';
import { PermitStatusChip } from './PermitStatusChip';
import { useFormatWindow } from './useFormatWindow';

export function PermitCard({ permit }: { permit: Permit }) {
  const navigation = useNavigation();
  const formatWindow = useFormatWindow();
  const canApprove = useHasPermission('approve_exits');
  const isRequest = getPermitStatus(permit, useNow()) === 'requested';

  return (
    <Card padding="none" tone={isRequest ? 'warning' : undefined} className="gap-3 px-4 pb-3">
      <Touchable onPress={() => navigation.navigate('ExitPermit', { permitId: permit.id })}>
        <StudentListRow
          student={permit.student}
          detail=""
          trailing={<PermitStatusChip permit={permit} />}
        />
        <Text numberOfLines={2} className="border-t border-line pb-1 pt-2.5">
          {permit.reason}
        </Text>
        <View className="flex-row items-center gap-2">
          <Icon icon={Clock} tone="muted" size={16} />
          <Text variant="caption" tone="muted" className="flex-1">
            {formatWindow(permit)}
          </Text>
        </View>
      </Touchable>
      {isRequest && canApprove && <DecisionButtons key={permit.id} permit={permit} size="small" />}
    </Card>
  );
}
