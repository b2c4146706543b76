import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { StaffStatusChip } from './StaffStatusChip';

export function StaffRow({ member }: { member: Schemas['StaffSummary'] }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useNavigation();
  const { id, full_name, role, status, subjects, assignment_kinds, cover_exempt } = member;

  return (
    <ListRow
      leading={<Avatar name={full_name} tone={status === 'disabled' ? 'danger' : 'accent'} />}
      title={full_name}
      subtitle={formatList([
        t(`common.roles.${role}`),
        ...subjects,
        ...assignment_kinds.map((kind) => kind !== 'teach' && t(`staff.kinds.${kind}`)),
        cover_exempt && t('staff.exempt'),
      ])}
      trailing={status === 'active' ? undefined : <StaffStatusChip status={status} />}
      onPress={() => navigation.navigate('StaffDetail', { staffId: id })}
    />
  );
}
