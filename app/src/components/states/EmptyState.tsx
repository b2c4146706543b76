import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StatusTone } from '../../theme';
import { Avatar } from '../content/Avatar';
import type { IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Button, type Action } from '../controls/Button';

export interface EmptyStateProps {
  title: string;
  /** Why there is nothing here and what to do next. */
  message?: string;
  icon?: IconComponent;
  tone?: StatusTone;
  action?: Action;
}

export function EmptyState({
  title,
  message,
  icon = Inbox,
  tone = 'accent',
  action,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-1 px-6 py-10">
      <Avatar icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" align="center" className="mt-3">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} size="small" className="mt-4 min-w-36" />}
    </View>
  );
}

/** Returns the empty state of a search that matched nothing. */
export function useNoResultsState(): EmptyStateProps {
  const { t } = useTranslation();
  return {
    icon: SearchX,
    title: t('common.states.noResultsTitle'),
    message: t('common.states.noResultsMessage'),
  };
}
