import { useEffect } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../../theme';
import { ListCard } from '../layout/ListCard';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block that stands for content while it loads. */
export function Skeleton({ height, width = '100%', radius = radii.card }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.control }, pulseStyle]}
    />
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3">
          <Skeleton width={40} height={40} />
          <View className="flex-1 gap-2">
            <Skeleton width={index % 2 ? '50%' : '65%'} height={14} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
