import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button, useIsOnline, useToast } from '../../components';
import { useAcknowledgeCover } from '../../hooks/covers';

interface AcknowledgeButtonProps {
  coverId: string;
  /** For the end of a list row. */
  isCompact?: boolean;
}

export function AcknowledgeButton({ coverId, isCompact = false }: AcknowledgeButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { mutateAsync, isPending } = useAcknowledgeCover(coverId);

  return (
    <Button
      size="small"
      icon={isCompact ? undefined : Check}
      label={t(isCompact ? 'covers.inbox.acknowledgeShort' : 'covers.inbox.acknowledge')}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() =>
        mutateAsync().then(() => toast.showSuccess(t('covers.inbox.acknowledged')), toast.showError)
      }
    />
  );
}
