import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../components';
import { useVisitDraft } from '../../hooks/visitDrafts';
import { useDeleteVisit } from '../../hooks/visits';

export function DeleteVisitButton({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const deleteVisit = useDeleteVisit(visitId);
  const { discardDraft } = useVisitDraft(visitId);

  return (
    <DeleteButton
      title={t('visits.deleteTitle')}
      onDelete={() => deleteVisit.mutateAsync().then(discardDraft)}
    />
  );
}
