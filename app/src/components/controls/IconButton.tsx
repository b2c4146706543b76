import type { Tone } from '../../theme';
import { CountBadge } from '../content/CountBadge';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';

const VARIANTS = { secondary: 'bg-card', primary: 'bg-accent', plain: '' };

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  mirrored?: boolean;
  disabled?: boolean;
  badgeCount?: number;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  tone = variant === 'primary' ? 'inverse' : 'foreground',
  mirrored,
  badgeCount,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-control ${VARIANTS[variant]}`}
    >
      <Icon icon={icon} tone={tone} mirrored={mirrored} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}
