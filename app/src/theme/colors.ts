import tokens from './tokens.json';

export const { colors, radii } = tokens;

export type StatusTone = 'accent' | 'success' | 'danger' | 'warning' | 'info';
/** `inverse` is the dark foreground used on a solid accent or status colour. */
export type Tone = StatusTone | 'foreground' | 'muted' | 'inverse';

export const attendanceTones = {
  present: 'success',
  absent: 'danger',
  late: 'warning',
  excused: 'info',
} as const satisfies Record<string, StatusTone>;

export function getRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function applyAlpha(hexColor: string, alpha: number): string {
  return `rgba(${getRgbChannels(hexColor).join(', ')}, ${alpha})`;
}

/** Returns a colour that distinguishes one category, such as a class, from its neighbours. */
export function getCategoryColor(index: number): string {
  return tokens.categoryColors[index % tokens.categoryColors.length] ?? colors.info;
}
