import type { NavigationProp } from '@react-navigation/native';
import type { TFunction } from 'i18next';

import type { IconComponent } from '../../components';
import type { StatusTone } from '../../theme';
import type { Formatter } from '../../utils';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** How the app shows one of the server's notification kinds. */
export interface NotificationKind<Params = unknown> {
  icon: IconComponent;
  tone: StatusTone;
  describe(params: Params, t: TFunction, format: Formatter): { title: string; body: string };
  /** Opens what the notification is about. Without it, a tap only marks the notification read. */
  open?(params: Params, navigation: Navigation): void;
}
