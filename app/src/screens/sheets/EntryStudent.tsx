import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Chip, Text, Touchable } from '../../components';
import type { OpenPass } from '../../hooks/passes';
import type { Schemas } from '../../services/api/types';
import { attendanceTones } from '../../theme';
import { useFormat } from '../../utils';
import { PassTimer } from '../passes/PassTimer';

interface EntryStudentProps {
  entry: Schemas['Entry'];
  pass: OpenPass | undefined;
  rosterNumber: number;
  onPress: () => void;
}

/** The student's number and name, with the source of an entry that administration recorded. */
export function EntryStudent({ entry, pass, rosterNumber, onPress }: EntryStudentProps) {
  const { t } = useTranslation();
  const { formatList, formatTime } = useFormat();
  const { admin } = entry;

  return (
    <Touchable onPress={onPress} className="min-h-11 flex-1 flex-row items-center gap-2.5">
      <Avatar text={String(rosterNumber)} size={34} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {entry.full_name}
        </Text>
        {admin && (
          <Chip
            icon={Lock}
            tone={attendanceTones[entry.attendance]}
            label={formatList([
              admin.origin === 'exit'
                ? t('gate.recordedOnSheet')
                : t(`sheets.recordedBy.${admin.role}`),
              formatTime(admin.recorded_at),
            ])}
            className="self-start"
          />
        )}
        {pass && <PassTimer pass={pass} />}
      </View>
    </Touchable>
  );
}
