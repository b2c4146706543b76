import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import type { Schemas } from '../../services/api/types';

const TONES = {
  active: 'success',
  pending: 'warning',
  no_login: undefined,
  disabled: 'danger',
} as const;

export function StaffStatusChip({ status }: { status: Schemas['AccountStatus'] }) {
  const { t } = useTranslation();
  return <Chip label={t(`staff.statuses.${status}`)} tone={TONES[status]} />;
}
