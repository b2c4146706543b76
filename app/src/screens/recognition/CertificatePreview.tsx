import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Text } from '../../components';
import { useProfile } from '../../hooks/profile';
import { printColors } from '../../theme/printColors';
import { drawFrame, FRAME_HEIGHT, FRAME_WIDTH } from './certificateArtwork';

// The frame has a fixed aspect ratio, so its text neither scales nor wraps.
const LINE_PROPS = {
  tone: 'inverse',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1,
} as const;
const ACCENT_STYLE = { color: printColors.accent };

/** A miniature of the printed certificate. */
export function CertificatePreview({ name, title }: { name: string; title: string }) {
  const { t } = useTranslation();
  const frame = useMemo(() => drawFrame(), []);
  const schoolName = useProfile().school.name;

  return (
    <View className="rounded-small p-2" style={{ backgroundColor: printColors.paper }}>
      <View className="justify-center px-7" style={{ aspectRatio: FRAME_WIDTH / FRAME_HEIGHT }}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <SvgXml xml={frame} width="100%" height="100%" />
        </View>
        <Text {...LINE_PROPS} variant="micro" style={ACCENT_STYLE}>
          {schoolName}
        </Text>
        <Text {...LINE_PROPS} variant="heading" weight="bold" style={ACCENT_STYLE}>
          {t('recognition.certificate.title')}
        </Text>
        <Text {...LINE_PROPS} variant="heading" weight="bold" className="my-3">
          {name}
        </Text>
        <Text {...LINE_PROPS} variant="micro" weight="regular">
          {t('recognition.certificate.reason')}
        </Text>
        <Text {...LINE_PROPS} variant="label" style={ACCENT_STYLE}>
          {title}
        </Text>
      </View>
    </View>
  );
}
