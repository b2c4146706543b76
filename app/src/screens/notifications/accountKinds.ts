import KeyRound from 'lucide-react-native/icons/key-round';

import { isolateText } from '../../utils';
import type { NotificationKind } from './notificationKind';

/** `actor_name` is null when the platform operator acted. */
function createResetKind(
  name: 'passwordReset' | 'mfaReset',
): NotificationKind<{ actor_name: string | null }> {
  return {
    icon: KeyRound,
    tone: 'warning',
    describe: ({ actor_name }, t) => ({
      title: t(`notifications.${name}`),
      body: actor_name
        ? t('notifications.resetByColleague', { name: isolateText(actor_name) })
        : t('notifications.resetByOperator'),
    }),
  };
}

export const accountNotificationKinds = {
  password_reset: createResetKind('passwordReset'),
  mfa_reset: createResetKind('mfaReset'),
};
