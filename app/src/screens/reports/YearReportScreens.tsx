import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcademicYears } from '../../hooks/calendar';
import { usePlanReport, useSelfEvaluationReport } from '../../hooks/reports';
import { buildPlanDocument } from '../plan/planDocument';
import { buildSelfEvaluationDocument } from '../selfEvaluation/selfEvaluationDocument';
import { buildPlanReport } from './builders/plan';
import { buildSelfEvaluationReport } from './builders/selfEvaluation';
import { ParameterSelect } from './ParameterSelect';
import { ReportScreen } from './ReportScreen';

function YearSelect(props: { value: string | undefined; onChange: (yearId: string) => void }) {
  const { t } = useTranslation();
  const { data: years = [] } = useAcademicYears();
  const options = years.map(({ id, name }) => ({
    value: id,
    label: t('plan.yearSubtitle', { name }),
  }));

  return <ParameterSelect {...props} label={t('plan.year')} options={options} />;
}

export function PlanReportScreen() {
  const { t } = useTranslation();
  const [yearId, setYearId] = useState<string>();
  const query = usePlanReport(yearId);

  return (
    <ReportScreen
      title={t('reports.plan.title')}
      query={query}
      buildReport={buildPlanReport}
      buildDocument={buildPlanDocument}
      empty={{ isEmpty: ({ goals }) => goals.length === 0, message: t('reports.plan.empty') }}
    >
      <YearSelect value={yearId ?? query.data?.year.id} onChange={setYearId} />
    </ReportScreen>
  );
}

export function SelfEvaluationReportScreen() {
  const { t } = useTranslation();
  const [yearId, setYearId] = useState<string>();
  const query = useSelfEvaluationReport(yearId);

  return (
    <ReportScreen
      title={t('reports.selfEvaluation.title')}
      query={query}
      buildReport={buildSelfEvaluationReport}
      buildDocument={buildSelfEvaluationDocument}
      empty={{
        isEmpty: ({ rated_count }) => rated_count === 0,
        message: t('reports.selfEvaluation.empty'),
      }}
    >
      <YearSelect value={yearId ?? query.data?.year.id} onChange={setYearId} />
    </ReportScreen>
  );
}
