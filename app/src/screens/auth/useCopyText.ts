import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useAdapters } from '../../services/device/AdaptersContext';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const toast = useToast();
  return (text) =>
    clipboard.copyText(text).then(() => toast.showSuccess(t('auth.copied')), toast.showError);
}
