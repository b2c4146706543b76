import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  FilterChips,
  List,
  MetricTile,
  SearchField,
  useNoResultsState,
} from '../../components';
import type { Schemas } from '../../services/api/types';
import { matchesSearch } from '../../utils';
import { StaffRow } from './StaffRow';

type Member = Schemas['StaffSummary'];
type Filter = Member['status'] | 'all';

const STATUSES = ['active', 'pending', 'no_login', 'disabled'] as const;

function getGroup({ status, role }: Member) {
  if (status === 'disabled') return 'disabled';
  return role === 'teacher' ? 'teachers' : 'leaders';
}

export function StaffList({ members, onRefresh }: { members: Member[]; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const noResults = useNoResultsState();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const countStatus = (status: Filter) =>
    members.filter((member) => member.status === status).length;
  const enabledCount = members.length - countStatus('disabled');
  const matches = members.filter(
    ({ status, full_name, email, subjects }) =>
      (filter === 'all' || filter === status) &&
      matchesSearch([full_name, email, ...subjects].join(' '), search),
  );
  const statusOptions = STATUSES.filter(
    (status) => countStatus(status) > 0 || status === filter,
  ).map((value) => ({
    value,
    label: `${t(`staff.statuses.${value}`)} (${countStatus(value)})`,
  }));
  const summary = (
    <View className="flex-row">
      <MetricTile
        icon={Users}
        label={t('staff.activeAccounts')}
        value={countStatus('active')}
        detail={t('common.ofTotal', { total: enabledCount })}
        progress={countStatus('active') / enabledCount}
      />
    </View>
  );

  return (
    <>
      <SearchField value={search} onChange={setSearch} placeholder={t('staff.search')} />
      <FilterChips<Filter>
        options={[{ value: 'all', label: t('common.labels.all') }, ...statusOptions]}
        value={filter}
        onChange={setFilter}
      />
      <List
        items={matches}
        header={!search && filter === 'all' && summary}
        getKey={({ id }) => id}
        getSectionTitle={(member) => t(`staff.groups.${getGroup(member)}`)}
        renderItem={(member) => <StaffRow member={member} />}
        emptyContent={<EmptyState {...noResults} />}
        onRefresh={onRefresh}
      />
    </>
  );
}
