import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';

export const fontAssets = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

export const fontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export type FontWeight = keyof typeof fontFamilies;

// Every variant sets a line height: Arabic ascenders and descenders clip without one.
export const textVariants = {
  metric: { fontSize: 36, lineHeight: 48, weight: 'bold' },
  display: { fontSize: 28, lineHeight: 40, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 17, lineHeight: 26, weight: 'semibold' },
  label: { fontSize: 15, lineHeight: 23, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 23, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 20, weight: 'regular' },
  micro: { fontSize: 12, lineHeight: 18, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
