import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import type { CoverPlan } from '../../hooks/covers';
import { PrintButton } from '../print/PrintButton';
import { listChanges } from './choices';
import { buildCoverListDocument } from './coverListDocument';

export function CoverListPrintButton({ plan }: { plan: CoverPlan }) {
  const { t } = useTranslation();

  return (
    <PrintButton
      title={t('covers.print.title')}
      buildDocument={(context) => buildCoverListDocument(context, plan)}
    >
      {listChanges(plan.covers).length > 0 && (
        <Banner tone="warning" message={t('covers.print.unconfirmedWarning')} />
      )}
    </PrintButton>
  );
}
