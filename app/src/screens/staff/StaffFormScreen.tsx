import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, useZodForm } from '../../components';
import { useSaveStaffAccount } from '../../hooks/staff';
import { createId } from '../../services/api/createId';
import type { Schemas } from '../../services/api/types';
import { DutyFields } from './DutyFields';
import { IdentityFields } from './IdentityFields';
import { IssuedCodeSheet } from './IssuedCodeSheet';
import { getFormValues, staffSchema } from './staffForm';
import { TeachingFields } from './TeachingFields';

export type StaffFormParams = { account?: Schemas['StaffAccount'] } | undefined;

export function StaffFormScreen({ route }: StaticScreenProps<StaffFormParams>) {
  const account = route.params?.account;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [staffId] = useState(() => account?.id ?? createId());
  const saveAccount = useSaveStaffAccount(staffId, { isNew: !account });
  const form = useZodForm(staffSchema, getFormValues(account));
  const [issuedCode, setIssuedCode] = useState<Schemas['IssuedCode'] | null>(null);
  const fieldsProps = { control: form.control, account };

  function closeCodeSheet() {
    setIssuedCode(null);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(account ? 'staff.form.editTitle' : 'staff.add')}
      form={form}
      onSubmit={saveAccount.mutateAsync}
      onSaved={({ issued_code }) =>
        issued_code ? setIssuedCode(issued_code) : navigation.goBack()
      }
    >
      <IdentityFields {...fieldsProps} />
      <DutyFields {...fieldsProps} />
      <TeachingFields {...fieldsProps} />
      {issuedCode && (
        <IssuedCodeSheet
          issuedCode={issuedCode}
          fullName={saveAccount.variables?.full_name ?? ''}
          email={saveAccount.variables?.email ?? ''}
          onClose={closeCodeSheet}
        />
      )}
    </FormScreen>
  );
}
