import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Chip, ProgressBar, Text, Touchable } from '../../components';
import type { TeacherLoad } from '../../hooks/covers';

interface TeacherLoadRowProps {
  teacher: TeacherLoad;
  weeklyLimit: number;
  /** The count that fills the bar. */
  maxTermCount: number;
}

export function TeacherLoadRow({ teacher, weeklyLimit, maxTermCount }: TeacherLoadRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { full_name, is_exempt, exempt_reason, week_count, term_count } = teacher;
  const exclusion = is_exempt ? 'exempt' : week_count >= weeklyLimit && 'at_limit';

  return (
    <Touchable
      onPress={() => navigation.navigate('StaffDetail', { staffId: teacher.id })}
      className="flex-row items-center gap-3 py-3"
    >
      <Avatar name={full_name} tone={is_exempt ? 'info' : 'accent'} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="label">{full_name}</Text>
            <Text variant="caption" tone="muted">
              {(is_exempt && exempt_reason) ||
                t('covers.fairness.weekLoad', { week: week_count, limit: weeklyLimit })}
            </Text>
          </View>
          {exclusion && (
            <Chip
              label={t(`covers.exclusions.${exclusion}`)}
              tone={is_exempt ? 'info' : 'warning'}
            />
          )}
          <Text variant="title">{term_count}</Text>
        </View>
        <ProgressBar label={full_name} progress={term_count / maxTermCount} />
      </View>
    </Touchable>
  );
}
