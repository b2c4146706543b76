import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { useIsSubmitQueued } from '../../hooks/sheets';
import type { Schemas } from '../../services/api/types';

export function SheetStateChip({ sheet }: { sheet: Schemas['Sheet'] }) {
  const { t } = useTranslation();
  const isSubmitQueued = useIsSubmitQueued(sheet.id);

  if (sheet.state === 'submitted')
    return <Chip tone="success" icon={Check} label={t('sheets.states.submitted')} />;
  if (isSubmitQueued)
    return <Chip tone="warning" icon={CloudUpload} label={t('sheets.states.queued')} />;
  return <Chip label={t('sheets.states.draft')} />;
}
