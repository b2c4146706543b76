import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import type { Permit } from '../../hooks/exits';
import { useFormat, useNow } from '../../utils';
import { getPermitStatus, STATUS_TONES } from './permitStatus';

export function PermitStatusChip({ permit }: { permit: Permit }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const status = getPermitStatus(permit, useNow());
  const time = permit.used_at && formatTime(permit.used_at);
  return <Chip tone={STATUS_TONES[status]} label={t(`exits.statuses.${status}`, { time })} />;
}
