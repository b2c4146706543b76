import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DetailRow, ListCard, QrCode, Text } from '../../components';
import type { Permit } from '../../hooks/exits';
import { useFormat } from '../../utils';
import { StudentListRow } from '../students/StudentListRow';
import { PermitStatusChip } from './PermitStatusChip';
import { useFormatWindow } from './useFormatWindow';

function PermitCode({ token }: { token: string }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2 border-t border-line py-4">
      <QrCode value={token} size={222} label={t('exits.codeLabel')} />
      <Text variant="caption" tone="muted" align="center">
        {t('exits.showAtGate')}
      </Text>
    </View>
  );
}

export function PermitDetails({ permit, token }: { permit: Permit; token: string | null }) {
  const { t } = useTranslation();
  const { formatDateTime, formatList } = useFormat();
  const formatWindow = useFormatWindow();
  const navigation = useNavigation();
  const { student, requester_name, decided_at, used_at } = permit;

  return (
    <>
      <Card variant="hero" padding="none" className="px-4 py-1">
        <StudentListRow
          student={student}
          detail=""
          trailing={<PermitStatusChip permit={permit} />}
          onPress={() => navigation.navigate('StudentProfile', { studentId: student.id })}
        />
        {token ? <PermitCode token={token} /> : null}
      </Card>
      <ListCard>
        <DetailRow label={t('exits.validity')} value={formatWindow(permit)} />
        <DetailRow label={t('common.labels.reason')} value={permit.reason} />
        <DetailRow
          label={t('exits.collector')}
          value={permit.collector ?? t('exits.leavesAlone')}
        />
        {requester_name && <DetailRow label={t('exits.requestedBy')} value={requester_name} />}
        {decided_at && (
          <DetailRow
            label={t(permit.state === 'declined' ? 'exits.declinedBy' : 'exits.approvedBy')}
            value={formatList([permit.decider_name, formatDateTime(decided_at)])}
          />
        )}
        {used_at && (
          <DetailRow
            label={t('exits.scannedBy')}
            value={formatList([permit.scanner_name, formatDateTime(used_at)])}
          />
        )}
      </ListCard>
    </>
  );
}
