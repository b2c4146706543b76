import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useColleagueOptions } from '../../hooks/directory';
import { useHasPermission, useProfile } from '../../hooks/profile';
import { useCoverReport, useStrategyReport } from '../../hooks/reports';
import { buildCoverReport } from './builders/covers';
import { buildStrategyReport } from './builders/strategies';
import { useRangeSelection } from './dateRanges';
import { ParameterSelect } from './ParameterSelect';
import { RangeSelect } from './RangeSelect';
import { ReportScreen } from './ReportScreen';

export function CoverReportScreen() {
  const { t } = useTranslation();
  const selection = useRangeSelection('term');
  const { range } = selection;

  return (
    <ReportScreen
      title={t('reports.covers.title')}
      query={useCoverReport(range)}
      buildReport={(context, data) => range && buildCoverReport(context, data, range)}
      empty={{ isEmpty: ({ covers }) => covers.length === 0, message: t('reports.covers.empty') }}
    >
      <RangeSelect selection={selection} />
    </ReportScreen>
  );
}

export function StrategyReportScreen() {
  const { t } = useTranslation();
  const selection = useRangeSelection('term');
  const { range } = selection;
  const ownId = useProfile().id;
  const canReadAll = useHasPermission('read_strategy_logs');
  const { data: teacherOptions = [] } = useColleagueOptions();
  const [chosenId, setChosenId] = useState<string>();
  const teacherId = canReadAll ? chosenId : ownId;

  return (
    <ReportScreen
      title={t('reports.strategies.title')}
      query={useStrategyReport(range, teacherId)}
      buildReport={(context, data) => range && buildStrategyReport(context, data, range)}
      empty={{ isEmpty: (entries) => entries.length === 0, message: t('reports.strategies.empty') }}
      placeholder={
        !teacherId && (
          <EmptyState
            icon={UserRound}
            title={t('reports.strategies.chooseTitle')}
            message={t('reports.strategies.chooseMessage')}
          />
        )
      }
    >
      {canReadAll && (
        <ParameterSelect
          label={t('common.labels.teacher')}
          options={teacherOptions}
          value={teacherId}
          onChange={setChosenId}
        />
      )}
      <RangeSelect selection={selection} />
    </ReportScreen>
  );
}
