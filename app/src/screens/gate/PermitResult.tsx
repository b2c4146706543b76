import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow, Text } from '../../components';
import type { GatePermit } from '../../hooks/gate';
import { useFormat } from '../../utils';
import { StudentAvatar } from '../students/StudentAvatar';
import { useVerdict } from './useVerdict';
import { VerdictBanner } from './VerdictBanner';

interface PermitResultProps {
  permit: GatePermit;
  isRecorded: boolean;
  onDismiss?: () => void;
}

export function PermitResult({ permit, isRecorded, onDismiss }: PermitResultProps) {
  const { t } = useTranslation();
  const { formatClass, formatList, formatTime } = useFormat();
  const verdict = useVerdict(permit, isRecorded);
  const { school_class } = permit;

  return (
    <>
      <VerdictBanner {...verdict} onDismiss={onDismiss} />
      <View className="flex-row items-center gap-4">
        <StudentAvatar student={permit} size={104} isSquare />
        <View className="flex-1">
          <Text variant="title">{permit.full_name}</Text>
          <Text variant="heading" weight="regular" tone="muted">
            {school_class ? formatClass(school_class) : t('students.withdrawn')}
          </Text>
        </View>
      </View>
      <View>
        <DetailRow
          label={t('exits.collector')}
          value={permit.collector ?? t('exits.leavesAlone')}
        />
        <View className="border-t border-line" />
        <DetailRow
          label={t('exits.approvedBy')}
          value={formatList([
            t(`gate.issuers.${permit.issuer_role}`),
            formatTime(permit.issued_at),
          ])}
        />
      </View>
    </>
  );
}
