import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  PickerButton,
  QueryList,
  Screen,
  SelectSheet,
  useIsOnline,
} from '../../components';
import { useColleagueOptions } from '../../hooks/directory';
import { useHasPermission, useProfile } from '../../hooks/profile';
import { useStrategyLogs } from '../../hooks/strategies';
import { useFormat } from '../../utils';
import { StrategyCard } from './StrategyCard';
import { UsageCard } from './UsageCard';

interface TeacherFilterProps {
  teacherId?: string;
  onChange: (teacherId: string | undefined) => void;
}

function TeacherFilter({ teacherId, onChange }: TeacherFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: options = [] } = useColleagueOptions();

  return (
    <>
      <PickerButton
        icon={UserRound}
        label={t('common.labels.teacher')}
        placeholder={t('strategies.allTeachers')}
        valueText={options.find(({ value }) => value === teacherId)?.label}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <SelectSheet
        title={t('common.labels.teacher')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={teacherId}
        onChange={onChange}
      />
    </>
  );
}

export function StrategyLogScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDate } = useFormat();
  const userId = useProfile().id;
  const isOnline = useIsOnline();
  const canAdd = useHasPermission('teach');
  const canReadAll = useHasPermission('read_strategy_logs');
  const [teacherId, setTeacherId] = useState(canReadAll ? undefined : userId);
  const query = useStrategyLogs(teacherId);

  return (
    <Screen
      title={t('strategies.title')}
      footer={
        canAdd && (
          <Button
            icon={Plus}
            label={t('strategies.add')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('AddStrategy')}
          />
        )
      }
    >
      {canReadAll && <TeacherFilter teacherId={teacherId} onChange={setTeacherId} />}
      <QueryList
        query={query}
        variant="cards"
        getKey={({ id }) => id}
        getSectionTitle={({ date }) => formatFullDate(date)}
        header={<UsageCard teacherId={teacherId} />}
        empty={{
          icon: Lightbulb,
          title: t('strategies.emptyTitle'),
          message: t(canReadAll ? 'strategies.emptyLeaderMessage' : 'strategies.emptyMessage'),
        }}
        renderItem={(log) => (
          <StrategyCard
            log={log}
            onPress={
              log.teacher_id === userId
                ? () => navigation.navigate('EditStrategy', { log })
                : undefined
            }
          />
        )}
      />
    </Screen>
  );
}
