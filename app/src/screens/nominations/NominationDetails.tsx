import { useTranslation } from 'react-i18next';

import { Card, Text } from '../../components';
import type { Nomination } from '../../hooks/nominations';
import { isolateText, useFormat } from '../../utils';
import { NominationCard } from './NominationCard';

export function NominationDetails({ nomination }: { nomination: Nomination }) {
  const { state, reviewed_at, reviewer_name, review_note } = nomination;
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <>
      <NominationCard nomination={nomination} />
      {(['reason', 'evidence'] as const).map((field) => (
        <Card key={field} className="gap-1">
          <Text role="heading" variant="label" tone="accent">
            {t(`nominations.${field}`)}
          </Text>
          <Text>{nomination[field]}</Text>
        </Card>
      ))}
      {state !== 'submitted' && reviewed_at && (
        <Card tone={state === 'accepted' ? 'success' : 'danger'} className="gap-1">
          <Text role="heading" variant="label">
            {t(`nominations.outcomes.${state}`)}
          </Text>
          {review_note ? <Text>{review_note}</Text> : null}
          <Text variant="caption" tone="muted">
            {t('nominations.reviewedBy', {
              name: isolateText(reviewer_name ?? ''),
              time: formatDateTime(reviewed_at),
            })}
          </Text>
        </Card>
      )}
    </>
  );
}
