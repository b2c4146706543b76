import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner, useIsOnline } from '../../../components';
import { translateError } from '../../../i18n';

/** Says why a result is not saved: no connection, or the last attempt's `error`. */
export function SaveNotice({ error }: { error?: unknown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline)
    return <Banner tone="warning" icon={CloudOff} message={t('common.form.offline')} />;
  return error ? <Banner tone="danger" message={translateError(error)} /> : null;
}
