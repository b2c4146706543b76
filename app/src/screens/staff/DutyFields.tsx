import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListCard,
  SectionHeader,
  SwitchField,
  SwitchRow,
  TextField,
} from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { ASSIGNMENT_ICONS } from './assignmentIcons';
import { DUTIES, type StaffFieldsProps } from './staffForm';

export function DutyFields({ control }: StaffFieldsProps) {
  const { t } = useTranslation();
  const canGrantRoles = useHasPermission('grant_roles');
  const [role, isExempt] = useWatch({ control, name: ['role', 'isExempt'] });
  const { value: heldKinds, onChange } = useController({ control, name: 'duties' }).field;
  const offeredKinds = DUTIES.filter((kind) => {
    if (kind === 'student_affairs') return canGrantRoles;
    if (kind === 'staff_affairs')
      return canGrantRoles && (role === 'deputy' || heldKinds.includes(kind));
    return true;
  });

  return (
    <>
      <SectionHeader title={t('staff.assignments')} />
      <ListCard>
        {offeredKinds.map((kind) => (
          <SwitchRow
            key={kind}
            leading={<Avatar icon={ASSIGNMENT_ICONS[kind]} />}
            title={t(`staff.kinds.${kind}`)}
            subtitle={t(`staff.kindHints.${kind}`)}
            value={heldKinds.includes(kind)}
            onChange={(isHeld) =>
              onChange(
                DUTIES.filter((other) => (other === kind ? isHeld : heldKinds.includes(other))),
              )
            }
          />
        ))}
      </ListCard>
      {(role === 'teacher' || isExempt) && (
        <SwitchField
          control={control}
          name="isExempt"
          label={t('staff.exempt')}
          hint={t('staff.form.exemptHint')}
        />
      )}
      {isExempt && (
        <TextField control={control} name="exemptReason" label={t('staff.form.exemptReason')} />
      )}
    </>
  );
}
