import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, MultilineField, useZodForm } from '../../components';
import {
  useRemoveFrameworkItem,
  useSaveFrameworkItem,
  type FrameworkNode,
} from '../../hooks/selfEvaluation';
import { createId } from '../../services/api/createId';
import { fieldRules } from '../../utils';
import { useRatingLabels } from './useRatingLabels';

export type FrameworkItemFormParams = {
  level: 'domain' | 'standard' | 'criterion';
  parent?: FrameworkNode;
  item?: FrameworkNode;
};

const schema = z.object({ title: fieldRules.name, english_title: fieldRules.optionalName });

export function FrameworkItemFormScreen({ route }: StaticScreenProps<FrameworkItemFormParams>) {
  const { level, parent, item } = route.params;
  const { t } = useTranslation();
  const { getTitle } = useRatingLabels();
  const [itemId] = useState(() => item?.id ?? createId());
  const saveItem = useSaveFrameworkItem(itemId);
  const removeItem = useRemoveFrameworkItem(itemId);
  const form = useZodForm(schema, {
    title: item?.title ?? '',
    english_title: item?.english_title ?? '',
  });

  return (
    <FormScreen
      title={t(`selfEvaluation.framework.${item ? 'editItem' : 'add'}.${level}`)}
      subtitle={parent && getTitle(parent)}
      form={form}
      onSubmit={(values) => saveItem.mutateAsync({ ...values, parent_id: parent?.id ?? null })}
      deletion={
        item && {
          label: t('selfEvaluation.framework.remove'),
          title: t('selfEvaluation.framework.removeTitle'),
          message: t('selfEvaluation.framework.removeMessage'),
          successMessage: t('selfEvaluation.framework.removed'),
          onDelete: removeItem.mutateAsync,
        }
      }
    >
      <MultilineField
        control={form.control}
        name="title"
        label={t('selfEvaluation.framework.wording')}
        hint={item && t('selfEvaluation.framework.rewordHint')}
      />
      <MultilineField
        control={form.control}
        name="english_title"
        label={t('selfEvaluation.framework.englishWording')}
        hint={t('selfEvaluation.framework.englishHint')}
        isLtr
        isOptional
      />
    </FormScreen>
  );
}
