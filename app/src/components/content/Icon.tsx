import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useDirection } from '../../i18n';
import { useTheme, type Tone } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  /** Flips the icon in Arabic. Pass the icon as it points in English. */
  mirrored?: boolean;
}

export function Icon({ icon: Glyph, tone = 'foreground', size = 20, mirrored = false }: IconProps) {
  const { getToneColor } = useTheme();
  const isRtl = useDirection() === 'rtl';

  return (
    <View aria-hidden style={mirrored && isRtl ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Glyph color={getToneColor(tone)} size={size} />
    </View>
  );
}
