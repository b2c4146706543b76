import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, EmailField, SelectField, TextField } from '../../components';
import { useHasPermission, useProfile } from '../../hooks/profile';
import { ROLES, type StaffFieldsProps } from './staffForm';

export function IdentityFields({ control, account }: StaffFieldsProps) {
  const { t } = useTranslation();
  const canGrantRoles = useHasPermission('grant_roles');
  const isOwnAccount = useProfile().id === account?.id;
  const [email, role] = useWatch({ control, name: ['email', 'role'] });
  const isEmailLocked = isOwnAccount || Boolean(account?.has_been_counsellor && account.email);
  const isEmailReplaced = Boolean(account?.email) && email.trim().toLowerCase() !== account?.email;
  const isLeader = role === 'principal' || role === 'deputy';

  return (
    <>
      <TextField
        control={control}
        name="full_name"
        label={t('common.labels.name')}
        autoCapitalize="words"
      />
      <EmailField
        control={control}
        name="email"
        label={t('common.labels.email')}
        hint={t(isEmailLocked ? 'staff.form.emailLocked' : 'staff.form.emailHint')}
        disabled={isEmailLocked}
        autoComplete="off"
      />
      {isEmailReplaced && <Banner tone="warning" message={t('staff.form.emailChange')} />}
      {canGrantRoles && (
        <SelectField
          control={control}
          name="role"
          label={t('staff.form.role')}
          options={ROLES.map((value) => ({
            value,
            label: t(`common.roles.${value}`),
            description: t(`staff.roleHints.${value}`),
          }))}
        />
      )}
      {role === 'counsellor' && !account?.has_been_counsellor && (
        <Banner tone="warning" message={t('staff.form.counsellorPromotion')} />
      )}
      {isLeader && role !== account?.role && !account?.mfa_enrolled && (
        <Banner message={t('staff.form.leaderPromotion')} />
      )}
    </>
  );
}
