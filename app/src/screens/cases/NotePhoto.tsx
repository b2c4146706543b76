import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components';

const PREVIEW_ASPECT_RATIO = 2;

/** A cropped preview that a press expands to the whole photo. It is never cached on disk. */
export function NotePhoto(imageProps: Pick<ImageProps, 'source' | 'onError'>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <Touchable
      aria-label={t('cases.note.photo')}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <View
        aria-hidden
        className="overflow-hidden rounded-control bg-inset"
        style={{ aspectRatio: isExpanded ? aspectRatio : PREVIEW_ASPECT_RATIO }}
      >
        <Image
          {...imageProps}
          alt=""
          cachePolicy="memory"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Touchable>
  );
}
