import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FormScreen,
  MultilineField,
  MultiSelectField,
  SegmentedField,
  TextField,
  useZodForm,
} from '../../components';
import { useStaffOptions } from '../../hooks/directory';
import { useSaveRecognition, type Recognition } from '../../hooks/schoolLife';
import { createId } from '../../services/api/createId';
import { useToday } from '../../utils';
import { StudentField } from '../students/StudentPicker';
import { AUDIENCES, getFormValues, recognitionSchema } from './recognitionForm';

export function RecognitionFormScreen({
  route,
}: StaticScreenProps<{ recognition: Recognition } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recognition = route.params?.recognition;
  const [id] = useState(() => recognition?.id ?? createId());
  const saveRecognition = useSaveRecognition(id);
  const staffOptions = useStaffOptions(
    recognition?.audience === 'staff' ? recognition.recipients : [],
  );
  const form = useZodForm(recognitionSchema, getFormValues(recognition, useToday()));
  const { control } = form;
  const audience = useWatch({ control, name: 'audience' });
  const recipientProps = { control, icon: Users, label: t('recognition.recipients') };
  const openDetail = () =>
    navigation.dispatch(StackActions.replace('RecognitionDetail', { recognitionId: id }));

  return (
    <FormScreen
      title={t(recognition ? 'recognition.edit' : 'recognition.add')}
      form={form}
      onSubmit={saveRecognition.mutateAsync}
      onSaved={recognition ? undefined : openDetail}
    >
      <SegmentedField
        control={control}
        name="audience"
        label={t('recognition.audience')}
        options={AUDIENCES.map((value) => ({ value, label: t(`recognition.audiences.${value}`) }))}
      />
      {audience === 'students' ? (
        <StudentField {...recipientProps} name="students" isMultiple isNamesOnly />
      ) : (
        <MultiSelectField
          {...recipientProps}
          name="staff"
          hint={t('recognition.staffHint')}
          options={staffOptions}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('recognition.reason')}
        placeholder={t(`recognition.reasonExamples.${audience}`)}
      />
      <MultilineField
        control={control}
        name="details"
        label={t('common.labels.details')}
        hint={t('recognition.detailsHint')}
        isOptional
      />
      <DateField control={control} name="date" label={t('common.labels.date')} />
    </FormScreen>
  );
}
