import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, BottomSheet, ListCard, ListRow, useIsOnline } from '../../components';
import { useAdapters } from '../../services/device/AdaptersContext';
import type { PhotoRequest } from '../../services/device/photoPicker';

interface PhotoSheetProps {
  title: string;
  kind: PhotoRequest['kind'];
  onPick: (uri: string) => Promise<unknown>;
  /** Adds a row that removes the current photo. */
  onRemove?: () => void;
  onClose: () => void;
}

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

/** Offers the camera and the photo library. Mount it while it is open. */
export function PhotoSheet({ title, kind, onPick, onRemove, onClose }: PhotoSheetProps) {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'idle' | 'picking' | 'denied' | 'failed'>('idle');

  // The sheet stays open meanwhile: iOS cannot present a picker over a closing modal.
  async function pickPhoto(source: PhotoRequest['source']) {
    setStatus('picking');
    try {
      const result = await photoPicker.pickPhoto({ source, kind });
      if (result.status !== 'picked') {
        return setStatus(result.status === 'denied' ? 'denied' : 'idle');
      }
      await onPick(result.uri);
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      {status === 'denied' && (
        <Banner
          tone="warning"
          message={t('media.cameraDenied')}
          action={{ label: t('common.actions.openSettings'), onPress: photoPicker.openSettings }}
        />
      )}
      {status === 'failed' && <Banner tone="danger" message={t('media.pickFailed')} />}
      <ListCard>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            title={t(`media.${source}`)}
            leading={<Avatar icon={icon} />}
            disabled={status === 'picking'}
            onPress={() => pickPhoto(source)}
          />
        ))}
        {onRemove && (
          <ListRow
            title={t('media.remove')}
            leading={<Avatar icon={Trash} tone="danger" />}
            disabled={!isOnline}
            onPress={onRemove}
          />
        )}
      </ListCard>
    </BottomSheet>
  );
}
