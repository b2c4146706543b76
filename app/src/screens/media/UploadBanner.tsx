import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { translateError } from '../../i18n';
import type { Upload } from '../../store/uploads';

interface UploadBannerProps {
  upload: Upload;
  onDiscard: (key: string) => void;
}

export function UploadBanner({ upload, onDiscard }: UploadBannerProps) {
  const { t } = useTranslation();
  const onPress = () => onDiscard(upload.key);

  return upload.errorCode ? (
    <Banner
      tone="danger"
      title={t('media.refused')}
      message={translateError({ code: upload.errorCode })}
      action={{ label: t('common.actions.close'), onPress }}
    />
  ) : (
    <Banner
      icon={CloudUpload}
      title={t('media.queued')}
      message={t('media.queuedMessage')}
      action={{ label: t('common.actions.cancel'), onPress }}
    />
  );
}
