import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '../../utils';
import { Icon } from '../content/Icon';
import { ListRow } from '../content/ListRow';
import type { Option, OptionValue } from '../controls/option';
import { SearchField } from '../controls/SearchField';
import { List } from '../layout/List';
import { ListCard } from '../layout/ListCard';
import { ScrollBody } from '../layout/ScrollBody';
import { EmptyState, useNoResultsState } from '../states/EmptyState';
import { ListSkeleton } from '../states/Skeleton';

const MAX_SHORT_LIST_LENGTH = 8;

const INDICATORS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

export interface OptionSource<Value extends OptionValue> {
  options: readonly Option<Value>[];
  isLoading?: boolean;
  /** For options that the server searches: receives the query and disables local filtering. */
  onSearch?: (query: string) => void;
}

interface OptionListProps<Value extends OptionValue> extends OptionSource<Value> {
  role: keyof typeof INDICATORS;
  isChecked: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function isSearchable({ options, onSearch }: OptionSource<OptionValue>): boolean {
  return onSearch !== undefined || options.length > MAX_SHORT_LIST_LENGTH;
}

export function OptionList<Value extends OptionValue>(props: OptionListProps<Value>) {
  const { options, isLoading, onSearch, role, isChecked, onPress } = props;
  const { t } = useTranslation();
  const noResultsState = useNoResultsState();
  const [query, setQuery] = useState('');
  const emptyContent = isLoading ? (
    <ListSkeleton rowCount={3} />
  ) : (
    <EmptyState {...(query ? noResultsState : { title: t('common.states.noOptions') })} />
  );

  function renderOption({ value, label, description, disabled }: Option<Value>) {
    const checked = isChecked(value);
    return (
      <ListRow
        key={value}
        role={role}
        aria-checked={checked}
        title={label}
        subtitle={description}
        disabled={disabled}
        trailing={
          <Icon
            icon={INDICATORS[role][checked ? 'checked' : 'unchecked']}
            tone={checked ? 'accent' : 'muted'}
            size={22}
          />
        }
        onPress={() => onPress(value)}
      />
    );
  }

  if (!isSearchable(props)) {
    return (
      <ScrollBody>
        {options.length > 0 ? <ListCard>{options.map(renderOption)}</ListCard> : emptyContent}
      </ScrollBody>
    );
  }

  const matchingOptions = onSearch
    ? options
    : options.filter(({ label, description = '' }) =>
        matchesSearch(`${label} ${description}`, query),
      );

  return (
    <>
      <SearchField
        value={query}
        onChange={(text) => {
          setQuery(text);
          onSearch?.(text);
        }}
      />
      <List
        items={matchingOptions}
        getKey={({ value }) => String(value)}
        renderItem={renderOption}
        emptyContent={emptyContent}
      />
    </>
  );
}
