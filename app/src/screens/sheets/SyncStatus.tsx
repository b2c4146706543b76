import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useIsOnline } from '../../components';
import { useSheetQueueState } from '../../hooks/sheetQueue';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';

/** One line that says where this sheet's marks are: on the phone or at the school. */
export function SyncStatus({ sheet }: { sheet: Schemas['Sheet'] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const count = useSheetQueueState(
    ({ pending }) => pending.filter(({ sheetId }) => sheetId === sheet.id).length,
  );
  const hasStorageFailed = useSheetQueueState((state) => state.hasStorageFailed);

  function getStatus() {
    if (count > 0 && hasStorageFailed)
      return { icon: TriangleAlert, text: t('sheets.sync.storageFailed') };
    if (!isOnline && count > 0)
      return { icon: CloudOff, text: t('sheets.sync.offlinePending', { count }) };
    if (!isOnline) return { icon: CloudOff, text: t('sheets.sync.offline') };
    if (count > 0) return { icon: CloudUpload, text: t('sheets.sync.sending') };
    if (sheet.submitted_at) {
      return {
        icon: CloudCheck,
        text: t('sheets.sync.submitted', { time: formatDateTime(sheet.submitted_at) }),
      };
    }
    if (sheet.is_recorded) return { icon: CloudCheck, text: t('sheets.sync.saved') };
    return { icon: Info, text: t('sheets.sync.notRecorded') };
  }

  const { icon, text } = getStatus();
  return (
    <View accessible role="status" className="flex-row items-center justify-center gap-1.5">
      <Icon icon={icon} tone="muted" size={16} />
      <Text variant="caption" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
