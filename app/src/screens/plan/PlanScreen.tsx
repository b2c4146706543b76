import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  ScrollBody,
  SectionHeader,
  useIsOnline,
} from '../../components';
import { usePlan, type Plan } from '../../hooks/plan';
import { useHasPermission } from '../../hooks/profile';
import { CopyGoalsButton } from './CopyGoalsButton';
import { GoalCard } from './GoalCard';
import { buildPlanDocument } from './planDocument';
import { PlanSummaryCard } from './PlanSummaryCard';
import { SummarySkeleton } from './SummarySkeleton';
import { YearScreen } from './YearScreen';

function PlanContent({ plan, yearId }: { plan: Plan; yearId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canManage = useHasPermission('manage_plan');
  const hasGoals = plan.goals.length > 0;
  const addAction = canManage
    ? {
        label: t('plan.goal.add'),
        icon: Plus,
        disabled: !isOnline,
        onPress: () => navigation.navigate('GoalForm', { yearId: plan.year.id }),
      }
    : undefined;

  return (
    <>
      {hasGoals && <PlanSummaryCard plan={plan} />}
      <ListCard>
        <ListRow
          title={t('selfEvaluation.title')}
          subtitle={t('selfEvaluation.summary')}
          leading={<Avatar icon={BadgeCheck} />}
          onPress={() => navigation.navigate('SelfEvaluation', { yearId })}
        />
      </ListCard>
      {hasGoals ? (
        <SectionHeader title={t('plan.goals')} action={addAction} />
      ) : (
        <EmptyState
          icon={Target}
          title={t('plan.emptyTitle')}
          message={t(canManage ? 'plan.emptyMessage' : 'plan.emptyReadOnly')}
          action={addAction}
        />
      )}
      {plan.goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} yearId={plan.year.id} />
      ))}
      {canManage && plan.copyable_goal_count > 0 && <CopyGoalsButton plan={plan} />}
    </>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const [yearId, setYearId] = useState<string>();
  const query = usePlan(yearId);
  const plan = query.data;

  return (
    <YearScreen
      title={t('plan.title')}
      year={plan?.year}
      onYearChange={setYearId}
      report={
        plan?.goals.length
          ? {
              title: t('plan.print.title'),
              buildDocument: (context) => buildPlanDocument(context, plan),
            }
          : undefined
      }
    >
      <QueryView query={query} skeleton={<SummarySkeleton />}>
        {(data) => (
          <ScrollBody onRefresh={query.refetch}>
            <PlanContent plan={data} yearId={yearId} />
          </ScrollBody>
        )}
      </QueryView>
    </YearScreen>
  );
}
