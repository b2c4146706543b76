import { Image, type ImageProps } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { BottomSheet } from '../../../components';

export type PhotoSource = Pick<ImageProps, 'source' | 'onError'>;

const MAX_ZOOM = 4;

/** Shows the photo, with pinch to zoom. Open while mounted. */
export function SheetPhoto({ photo, onClose }: { photo: PhotoSource; onClose: () => void }) {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM));
    if (scale.get() === 1) offset.set({ x: 0, y: 0 });
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = offset.get();
    if (scale.get() > 1) offset.set({ x: x + changeX, y: y + changeY });
  });

  return (
    <BottomSheet isOpen isTall title={t('exams.review.photo')} onClose={onClose}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} className="flex-1 overflow-hidden rounded-card bg-inset">
          <Animated.View style={[{ flex: 1 }, zoomStyle]}>
            <Image
              {...photo}
              accessible
              accessibilityLabel={t('exams.review.photo')}
              contentFit="contain"
              // Every scan is written to the same file.
              cachePolicy="none"
              allowDownscaling={false}
              style={{ flex: 1 }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </BottomSheet>
  );
}
