import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { useVisit } from '../../hooks/visits';
import { PrintButton } from '../print/PrintButton';
import { buildVisitDocument } from './visitDocument';
import { VisitEditor } from './VisitEditor';
import { VisitReport } from './VisitReport';

/** The rubric to fill while the visit is scheduled, and its report once it is done. */
export function VisitDetailScreen({ route }: StaticScreenProps<{ visitId: string }>) {
  const { t } = useTranslation();
  const query = useVisit(route.params.visitId);
  const visit = query.error?.isPermanent ? undefined : query.data;
  const title = t('visits.report.title');
  if (visit?.state === 'scheduled') return <VisitEditor storedVisit={visit} />;

  return (
    <Screen
      title={visit ? title : t('visits.editor.title')}
      footer={
        visit && (
          <PrintButton
            variant="primary"
            title={title}
            buildDocument={(context) => buildVisitDocument(context, visit)}
          />
        )
      }
    >
      <QueryView query={query}>{(data) => <VisitReport visit={data} />}</QueryView>
    </Screen>
  );
}
