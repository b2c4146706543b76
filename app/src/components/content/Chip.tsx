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

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-0.5 ${className}`}
      style={{ backgroundColor: tone ? applyAlpha(getToneColor(tone), 0.14) : colors.control }}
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
