import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FilterChips,
  QueryList,
  SearchField,
  useNoResultsState,
  type EmptyStateProps,
} from '../../components';
import { useClassOptions } from '../../hooks/directory';
import { useStudentSearch, type Student } from '../../hooks/students';

interface StudentSearchProps {
  renderStudent: (student: Student) => ReactElement;
  /** Adds a filter for students who have left the school. */
  includesWithdrawn?: boolean;
  /** Searches the whole school's names, as holders of `manage_activities` may. */
  isNamesOnly?: boolean;
  emptyAction?: EmptyStateProps['action'];
}

const ALL = 'all';
const WITHDRAWN = 'withdrawn';

/** A search field, a class filter and the matching students. */
export function StudentSearch(props: StudentSearchProps) {
  const { t } = useTranslation();
  const noResultsState = useNoResultsState();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(ALL);
  const classOptions = useClassOptions().data ?? [];
  const isWithdrawn = filter === WITHDRAWN;
  const query = useStudentSearch({
    search,
    classId: filter === ALL || isWithdrawn ? undefined : filter,
    isWithdrawn,
    isNamesOnly: props.isNamesOnly,
  });
  const filterOptions = [
    { value: ALL, label: t('common.labels.all') },
    ...classOptions,
    ...(props.includesWithdrawn ? [{ value: WITHDRAWN, label: t('students.withdrawnList') }] : []),
  ];
  const emptyState = isWithdrawn
    ? { icon: Users, title: t('students.noWithdrawn') }
    : {
        icon: Users,
        title: t('students.emptyTitle'),
        message: t('students.emptyMessage'),
        action: props.emptyAction,
      };

  return (
    <>
      <SearchField value={search} onChange={setSearch} placeholder={t('students.search')} />
      {filterOptions.length > 2 && (
        <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
      )}
      <QueryList
        // New results start at the top of the list.
        key={query.data?.[0]?.id}
        query={query}
        getKey={(student) => student.id}
        renderItem={props.renderStudent}
        empty={search.trim() ? noResultsState : emptyState}
      />
    </>
  );
}
