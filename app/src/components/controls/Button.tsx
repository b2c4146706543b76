import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsCompact } from '../layout/useIsCompact';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent px-4', tone: 'inverse' },
  secondary: { className: 'bg-control px-4', tone: 'foreground' },
  danger: { className: 'bg-danger/15 px-4', tone: 'danger' },
  link: { className: '', tone: 'accent' },
} as const;

const SIZES = {
  regular: { className: 'min-h-[52px] rounded-button', textVariant: 'heading' },
  small: { className: 'min-h-11 min-w-11 rounded-control', textVariant: 'label' },
} as const;

/** A labelled action that another component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  disabled = false,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'regular',
  isLoading = false,
  accessibilityLabel = label,
  className = '',
  testID,
}: ButtonProps) {
  const { getToneColor } = useTheme();
  const { tone } = VARIANTS[variant];
  const { textVariant } = SIZES[useIsCompact() ? 'small' : size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 py-2 ${VARIANTS[variant].className} ${SIZES[size].className} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={getToneColor(tone)} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text variant={textVariant} tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
