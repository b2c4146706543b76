import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../content/Banner';

const RETRY_DELAY_MS = 15_000;

interface LoadingStateProps {
  skeleton: ReactNode;
  onRetry: () => void;
}

export function LoadingState({ skeleton, onRetry }: LoadingStateProps) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setIsSlow(true), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retryRequest() {
    setIsSlow(false);
    onRetry();
  }

  return (
    <View className="shrink grow gap-3 overflow-hidden">
      {isSlow && (
        <Banner
          tone="warning"
          icon={Clock}
          message={t('common.states.slow')}
          action={{ label: t('common.actions.retry'), onPress: retryRequest }}
        />
      )}
      <View accessible role="progressbar" aria-label={t('common.states.loading')} className="gap-3">
        {skeleton}
      </View>
    </View>
  );
}
