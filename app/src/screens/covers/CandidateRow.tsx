import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, Icon, ListRow } from '../../components';
import type { Schemas } from '../../services/api/types';
import type { StatusTone } from '../../theme';
import { useCoverLabels } from './useCoverLabels';

const EXCLUSION_TONES: Partial<Record<Schemas['ExclusionReason'], StatusTone>> = {
  exempt: 'info',
  absent: 'danger',
  at_limit: 'warning',
};

interface CandidateRowProps {
  candidate: Schemas['CoverCandidate'];
  isSelected: boolean;
  onPress: () => void;
}

export function CandidateRow({
  candidate: { teacher, exclusion },
  isSelected,
  onPress,
}: CandidateRowProps) {
  const { t } = useTranslation();
  const { formatLoad } = useCoverLabels();

  if (exclusion) {
    return (
      <ListRow
        title={teacher.full_name}
        subtitle={(exclusion === 'exempt' && teacher.exempt_reason) || formatLoad(teacher)}
        trailing={
          <Chip label={t(`covers.exclusions.${exclusion}`)} tone={EXCLUSION_TONES[exclusion]} />
        }
      />
    );
  }
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<Avatar name={teacher.full_name} />}
      title={teacher.full_name}
      subtitle={formatLoad(teacher)}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          tone={isSelected ? 'accent' : 'muted'}
          size={22}
        />
      }
      onPress={onPress}
    />
  );
}
