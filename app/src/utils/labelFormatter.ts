import { i18n, translations, type Language } from '../i18n';
import { isolateLtr, isolateText } from './text';

export interface ClassIdentity {
  grade: number;
  section: string;
}

// Arabic sections are lettered in abjad order, which maps onto A, B, C.
export const ARABIC_SECTIONS = ['أ', 'ب', 'ج', 'د', 'هـ', 'و', 'ز', 'ح', 'ط', 'ي'];
const LATIN_SECTIONS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J'];
const STARTS_WITH_OTHER_SCRIPT = { ar: /^[a-z]/i, en: /^[\u0621-\u064a]/ };

/** Primary is grades 1 to 6, intermediate 7 to 9 and secondary 10 to 12. */
function getStageYear(grade: number): number {
  return grade <= 6 ? grade : ((grade - 7) % 3) + 1;
}

export function createLabelFormatter(language: Language) {
  const t = i18n.getFixedT(language);
  const { common } = translations[language];
  const gradeNames: Record<number, string> = common.grades;
  const periodOrdinals: Record<number, string> = common.periodOrdinals;

  function formatSection(section: string): string {
    if (language === 'ar') return section;
    return LATIN_SECTIONS[ARABIC_SECTIONS.indexOf(section)] ?? section;
  }

  /** "ثاني متوسط" or "Grade 8" */
  function formatGrade(grade: number): string {
    return gradeNames[grade] ?? String(grade);
  }

  /** "ثاني متوسط ب" or "Grade 8 B" */
  function formatClass({ grade, section }: ClassIdentity): string {
    return `${formatGrade(grade)} ${formatSection(section)}`;
  }

  /** "2 / ب" or "8-B" */
  function formatShortClass({ grade, section }: ClassIdentity): string {
    const values = { grade, stageYear: getStageYear(grade), section: formatSection(section) };
    return t('common.shortClassName', values);
  }

  /** "الثالثة" or "3rd", for a period index that starts at 1. */
  function formatPeriodOrdinal(index: number): string {
    return periodOrdinals[index] ?? String(index);
  }

  /** "الحصة الثالثة" or "Period 3" */
  function formatPeriod(index: number): string {
    return t('common.periodName', { index, ordinal: formatPeriodOrdinal(index) });
  }

  /** Latin digits in both languages, without trailing zeros. */
  function formatNumber(value: number, maxFractionDigits = 2): string {
    const text = String(Number(value.toFixed(maxFractionDigits)));
    return value < 0 ? isolateLtr(text) : text;
  }

  /** "96.4%", for a value from 0 to 100. */
  function formatPercent(percent: number): string {
    return isolateLtr(`${formatNumber(percent, 1)}%`);
  }

  /** Joins the non-empty parts with a comma, isolating those written in the other script. */
  function formatList(parts: (string | null | undefined | false)[]): string {
    return parts
      .filter((part): part is string => Boolean(part))
      .map((part) => (STARTS_WITH_OTHER_SCRIPT[language].test(part) ? isolateText(part) : part))
      .join(common.listSeparator);
  }

  return {
    formatGrade,
    formatSection,
    formatClass,
    formatShortClass,
    formatPeriodOrdinal,
    formatPeriod,
    formatNumber,
    formatPercent,
    formatList,
  };
}
