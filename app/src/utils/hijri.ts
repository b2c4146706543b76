import { countDaysBetween } from './dates';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhul-Hijjah). */
  month: number;
  day: number;
}

const FIRST_YEAR = 1420;
const FIRST_DAY = '1999-04-17';

// Umm al-Qura month lengths for 1420 to 1500 AH, as in ICU: bit n is set when month n + 1 has
// 30 days. Hermes delegates Intl calendars to the operating system, whose results vary by version.
const LONG_MONTH_MASKS = [
  0xbd2, 0xbc4, 0xb89, 0xa95, 0x52d, 0x5ad, 0xb6a, 0x6d4, 0xdc9, 0xd92, 0xaa6, 0x956, 0x2ae, 0x56d,
  0x36a, 0xb55, 0xaaa, 0x94d, 0x49d, 0x95d, 0x2ba, 0x5b5, 0x5aa, 0xd55, 0xa9a, 0x92e, 0x26e, 0x55d,
  0xada, 0x6d4, 0x6a5, 0xb27, 0xa4d, 0x4ad, 0x56d, 0xb5a, 0x754, 0xf49, 0xe92, 0xd26, 0xa56, 0x356,
  0x6b5, 0xbaa, 0xb92, 0xb25, 0x68b, 0xa9b, 0x55a, 0xada, 0x5b4, 0xda9, 0xb52, 0xa9a, 0x536, 0x276,
  0x575, 0xaf2, 0x6d4, 0x6a9, 0x555, 0x2ad, 0x4bd, 0x9ba, 0x574, 0xb69, 0xb52, 0xa95, 0x52d, 0xa5d,
  0x4da, 0xad9, 0x6b2, 0xe95, 0xe2a, 0xc96, 0x92e, 0xaad, 0x56a, 0xd65, 0xd4a,
];

/** Converts an ISO date to Umm al-Qura; returns null outside 1420 to 1500 AH (1999 to 2077). */
export function convertToHijri(isoDate: string): HijriDate | null {
  let dayOffset = countDaysBetween(FIRST_DAY, isoDate);
  if (dayOffset < 0) return null;

  for (const [yearIndex, mask] of LONG_MONTH_MASKS.entries()) {
    for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
      const monthLength = 29 + ((mask >> monthIndex) & 1);
      if (dayOffset < monthLength) {
        return { year: FIRST_YEAR + yearIndex, month: monthIndex + 1, day: dayOffset + 1 };
      }
      dayOffset -= monthLength;
    }
  }
  return null;
}
