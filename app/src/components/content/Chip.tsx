import { View } from 'react-native';

import { applyAlpha, colors, useTheme, type StatusTone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  /** Omit for a neutral chip. */
  tone?: StatusTone;
  icon?: IconComponent;
  className?: string;
}

/** A status label. Inside a column, pass `className="self-start"` to keep it from stretching. */
export function Chip({ label, tone, icon, className = '' }: ChipProps) {
  const { getToneColor } = useTheme();
  const contentTone = tone ?? 'foreground';
  // A stronger danger tint drops the label below 4.5:1 on a card inside a bottom sheet.
  const tintAlpha = tone === 'danger' ? 0.07 : 0.14;

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-0.5 ${className}`}
      style={{ backgroundColor: tone ? applyAlpha(getToneColor(tone), tintAlpha) : colors.control }}
    >
      {icon && <Icon icon={icon} tone={contentTone} size={14} />}
      <Text
        variant="caption"
        weight="semibold"
        tone={contentTone}
        numberOfLines={3}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
