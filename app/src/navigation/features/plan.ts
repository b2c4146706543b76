import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Target from 'lucide-react-native/icons/target';

import { GoalFormScreen, type GoalFormParams } from '../../screens/plan/GoalFormScreen';
import {
  IndicatorFormScreen,
  type IndicatorFormParams,
} from '../../screens/plan/IndicatorFormScreen';
import { IndicatorScreen } from '../../screens/plan/IndicatorScreen';
import {
  IndicatorValueFormScreen,
  type IndicatorValueFormParams,
} from '../../screens/plan/IndicatorValueFormScreen';
import { PlanScreen } from '../../screens/plan/PlanScreen';
import { CriterionScreen } from '../../screens/selfEvaluation/CriterionScreen';
import { DomainScreen } from '../../screens/selfEvaluation/DomainScreen';
import {
  FrameworkItemFormScreen,
  type FrameworkItemFormParams,
} from '../../screens/selfEvaluation/FrameworkItemFormScreen';
import { FrameworkScreen } from '../../screens/selfEvaluation/FrameworkScreen';
import { SelfEvaluationScreen } from '../../screens/selfEvaluation/SelfEvaluationScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Plan: undefined;
    GoalForm: GoalFormParams;
    Indicator: { indicatorId: string };
    IndicatorForm: IndicatorFormParams;
    IndicatorValueForm: IndicatorValueFormParams;
    SelfEvaluation: { yearId?: string } | undefined;
    EvaluationDomain: { yearId?: string; domainId: string };
    EvaluationCriterion: { yearId?: string; criterionId: string };
    EvaluationFramework: undefined;
    FrameworkItemForm: FrameworkItemFormParams;
  }
}

export const planFeature: Feature = {
  screens: {
    Plan: PlanScreen,
    GoalForm: GoalFormScreen,
    Indicator: IndicatorScreen,
    IndicatorForm: IndicatorFormScreen,
    IndicatorValueForm: IndicatorValueFormScreen,
    SelfEvaluation: SelfEvaluationScreen,
    EvaluationDomain: DomainScreen,
    EvaluationCriterion: CriterionScreen,
    EvaluationFramework: FrameworkScreen,
    FrameworkItemForm: FrameworkItemFormScreen,
  },
  modules: [
    {
      route: 'Plan',
      titleKey: 'plan.title',
      icon: Target,
      isPermitted: requireAny('read_plan'),
      group: 'administration',
      tab: 'plan',
    },
    {
      route: 'SelfEvaluation',
      titleKey: 'selfEvaluation.title',
      icon: BadgeCheck,
      isPermitted: requireAny('read_plan'),
      group: 'administration',
    },
  ],
};
