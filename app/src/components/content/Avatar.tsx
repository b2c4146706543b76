import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { applyAlpha, useTheme, type StatusTone } from '../../theme';
import { getInitial } from '../../utils';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Shows this name's initial. */
  name?: string;
  /** Shows this text, such as a roster number, instead of an initial. */
  text?: string;
  icon?: IconComponent;
  /** Covers the initial once it has loaded. */
  image?: ImageSource;
  onImageError?: () => void;
  tone?: StatusTone;
  size?: number;
  isSquare?: boolean;
}

export function Avatar({
  name = '',
  text = getInitial(name),
  icon,
  image,
  onImageError,
  tone = 'accent',
  size = 40,
  isSquare = false,
}: AvatarProps) {
  const { getToneColor } = useTheme();

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${isSquare ? 'rounded-hero' : 'rounded-full'}`}
      style={{ width: size, height: size, backgroundColor: applyAlpha(getToneColor(tone), 0.16) }}
    >
      {icon ? (
        <Icon icon={icon} tone={tone} size={Math.round(size * 0.48)} />
      ) : (
        <Text
          variant={size >= 64 ? 'display' : 'label'}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={1}
        >
          {text}
        </Text>
      )}
      {image && (
        <Image
          source={image}
          recyclingKey={image.uri}
          alt=""
          onError={onImageError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
