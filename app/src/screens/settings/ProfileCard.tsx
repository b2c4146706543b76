import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useFormat } from '../../utils';

export function ProfileCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { full_name, role, school } = useProfile();

  return (
    <Card variant="hero" padding="none" className="px-4 py-1.5">
      <ListRow
        leading={<Avatar name={full_name} size={52} />}
        title={full_name}
        subtitle={formatList([t(`common.roles.${role}`), school.name])}
        onPress={onPress}
      />
    </Card>
  );
}
