import { useTranslation } from 'react-i18next';

import type { Permit } from '../../hooks/exits';
import { useFormat } from '../../utils';

/** "Today, 8:30 to 10:00" */
export function useFormatWindow() {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat();
  return ({ valid_from, valid_until }: Permit) =>
    t('exits.window', { start: formatDateTime(valid_from), end: formatTime(valid_until) });
}
