import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { createQrPath } from '../../utils';

interface QrCodeProps {
  value: string;
  /** The side in points, quiet zone included. */
  size: number;
  label: string;
}

export function QrCode({ value, size, label }: QrCodeProps) {
  const code = createQrPath(value);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-button bg-foreground"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={code.path} fill={colors.inverse} />
      </Svg>
    </View>
  );
}
