import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { StatusTone } from '../../theme';
import { Button, type Action } from '../controls/Button';
import { Card } from '../layout/Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  accent: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

interface BannerProps {
  title?: string;
  message?: string;
  tone?: StatusTone;
  icon?: IconComponent;
  action?: Action;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps) {
  return (
    <Card tone={tone} padding="none" className="min-h-11 flex-row items-center gap-3 px-4 py-2">
      <Icon icon={icon} tone={tone} />
      {/* An action that leaves the text less than its basis wraps below it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          className="grow basis-3/5"
        >
          {title ? <Text variant="label">{title}</Text> : null}
          {message ? (
            <Text variant="caption" tone={title ? 'muted' : 'foreground'}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && <Button {...action} size="small" className="max-w-full" />}
      </View>
    </Card>
  );
}
