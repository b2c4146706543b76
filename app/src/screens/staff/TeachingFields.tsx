import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, SectionHeader, SelectField, Text, TextField } from '../../components';
import { useClassOptions } from '../../hooks/directory';
import type { StaffFieldsProps } from './staffForm';
import { TeachingCard } from './TeachingCard';

export function TeachingFields({ control, account }: StaffFieldsProps) {
  const { t } = useTranslation();
  const classOptions = useClassOptions().data ?? [];
  const { fields, append, remove } = useFieldArray({ control, name: 'teaching' });

  return (
    <>
      <SectionHeader title={t('staff.teaching')} />
      <Text variant="caption" tone="muted">
        {t('staff.form.teachingHint')}
      </Text>
      <TeachingCard
        assignments={account?.assignments.filter(({ is_timetabled }) => is_timetabled) ?? []}
      />
      {fields.map(({ id }, index) => (
        <Card key={id} className="gap-3">
          <SelectField
            control={control}
            name={`teaching.${index}.scope_class_id`}
            label={t('common.labels.class')}
            options={classOptions}
          />
          <TextField
            control={control}
            name={`teaching.${index}.subject`}
            label={t('common.labels.subject')}
          />
          <Button
            variant="danger"
            size="small"
            icon={Trash}
            label={t('staff.form.removeClass')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('staff.form.addClass')}
        onPress={() =>
          append(
            { scope_class_id: '', subject: account?.subjects[0] ?? '' },
            { shouldFocus: false },
          )
        }
      />
    </>
  );
}
