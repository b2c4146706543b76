import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, MultilineField, useZodForm } from '../../components';
import { useDeleteGoal, useSaveGoal, type Goal } from '../../hooks/plan';
import { createId } from '../../services/api/createId';
import { fieldRules } from '../../utils';

export type GoalFormParams = {
  yearId: string;
  goal?: Goal;
};

const schema = z.object({ title: fieldRules.name });

export function GoalFormScreen({ route }: StaticScreenProps<GoalFormParams>) {
  const { yearId, goal } = route.params;
  const { t } = useTranslation();
  const [goalId] = useState(() => goal?.id ?? createId());
  const saveGoal = useSaveGoal(goalId);
  const deleteGoal = useDeleteGoal(goalId);
  const form = useZodForm(schema, { title: goal?.title ?? '' });

  return (
    <FormScreen
      title={t(goal ? 'plan.goal.edit' : 'plan.goal.add')}
      form={form}
      onSubmit={({ title }) => saveGoal.mutateAsync({ academic_year_id: yearId, title })}
      deletion={
        goal && {
          title: t('plan.goal.deleteTitle'),
          message: t('plan.goal.deleteMessage'),
          onDelete: deleteGoal.mutateAsync,
        }
      }
    >
      <MultilineField
        control={form.control}
        name="title"
        label={t('plan.goal.title')}
        placeholder={t('plan.goal.placeholder')}
        hint={goal ? undefined : t('plan.goal.hint')}
      />
    </FormScreen>
  );
}
