import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, QueryList, Screen } from '../../components';
import { useAuditEvents } from '../../hooks/audit';
import type { Schemas } from '../../services/api/types';
import { getDateInZone, useFormat, useSchoolClock } from '../../utils';
import { AuditEventRow } from './AuditEventRow';

const CATEGORIES = ['accounts', 'attendance', 'scores'] as const;

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { timeZone } = useSchoolClock();
  const [category, setCategory] = useState<Schemas['AuditCategory'] | 'all'>('all');
  const query = useAuditEvents(category === 'all' ? undefined : category);

  return (
    <Screen title={t('audit.title')} subtitle={t('audit.subtitle')}>
      <FilterChips
        options={[
          { value: 'all', label: t('common.labels.all') },
          ...CATEGORIES.map((value) => ({ value, label: t(`audit.categories.${value}`) })),
        ]}
        value={category}
        onChange={setCategory}
      />
      <QueryList
        query={query}
        getKey={({ id }) => String(id)}
        getSectionTitle={({ created_at }) =>
          formatRelativeDate(getDateInZone(created_at, timeZone))
        }
        empty={{ icon: ScrollText, title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
        renderItem={(event) => <AuditEventRow event={event} />}
      />
    </Screen>
  );
}
