import { i18n, translations, type Language } from '../i18n';
import type { SchoolClock } from './clock';
import { countDaysBetween, getDateInZone, getTimeInZone, getWeekday } from './dates';
import { convertToHijri } from './hijri';

interface DateOptions {
  withYear?: boolean;
}

const MS_PER_MINUTE = 60_000;

function getName(names: Record<number, string>, index: number): string {
  return names[index] ?? String(index);
}

/** Joins two "<day> <month>" texts, naming the month once if both share it. */
function joinRange(start: string, end: string): string {
  if (!start || !end) return '';
  const removeDay = (text: string) => text.replace(/^\d+/, '');
  return `${removeDay(start) === removeDay(end) ? parseInt(start, 10) : start} – ${end}`;
}

export function createDateFormatter(language: Language, { timeZone, getNow }: SchoolClock) {
  const t = i18n.getFixedT(language);
  const { calendarNames, common } = translations[language];
  const joinParts = (...parts: string[]) => parts.filter(Boolean).join(common.listSeparator);
  const joinCalendars = (hijri: string, gregorian: string) =>
    language === 'ar' ? joinParts(hijri, gregorian) : joinParts(gregorian, hijri);

  /** "الاثنين", for 0 (Sunday) to 6. */
  function formatWeekday(weekday: number, { short = false } = {}): string {
    return getName(short ? calendarNames.shortWeekdays : calendarNames.weekdays, weekday);
  }

  /** "11 يناير" */
  function formatGregorianDate(isoDate: string, { withYear }: DateOptions = {}): string {
    const [year, month = 0, day] = isoDate.split('-').map(Number);
    const dayAndMonth = `${day} ${getName(calendarNames.months, month)}`;
    return withYear ? `${dayAndMonth} ${year}` : dayAndMonth;
  }

  /** "3 شعبان"; empty outside the range of `convertToHijri`. */
  function formatHijriDate(isoDate: string, { withYear }: DateOptions = {}): string {
    const hijri = convertToHijri(isoDate);
    if (!hijri) return '';
    const dayAndMonth = `${hijri.day} ${getName(calendarNames.hijriMonths, hijri.month)}`;
    return withYear ? `${dayAndMonth} ${hijri.year}` : dayAndMonth;
  }

  /** "3 شعبان، 11 يناير". Arabic leads with the Hijri date and English with the Gregorian. */
  function formatDate(isoDate: string, options: DateOptions = {}): string {
    return joinCalendars(formatHijriDate(isoDate, options), formatGregorianDate(isoDate, options));
  }

  /** "الاثنين 3 شعبان، 11 يناير" */
  function formatFullDate(isoDate: string, options: DateOptions = {}): string {
    return `${formatWeekday(getWeekday(isoDate))} ${formatDate(isoDate, options)}`;
  }

  /** "3 شعبان" or "11 Jan": the leading calendar only, where space is short. */
  function formatShortDate(isoDate: string): string {
    return (language === 'ar' && formatHijriDate(isoDate)) || formatGregorianDate(isoDate);
  }

  /** "2 – 6 شعبان، 10 – 14 يناير" */
  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) return formatDate(startDate);
    const hijri = joinRange(formatHijriDate(startDate), formatHijriDate(endDate));
    const gregorian = joinRange(formatGregorianDate(startDate), formatGregorianDate(endDate));
    return joinCalendars(hijri, gregorian);
  }

  /** The day of the month in the leading calendar. */
  function formatDayNumber(isoDate: string): string {
    return String(parseInt(formatShortDate(isoDate), 10));
  }

  /** "اليوم", "أمس" or "غدًا"; any other day as `formatDate`. */
  function formatRelativeDate(isoDate: string): string {
    const dayOffset = countDaysBetween(getDateInZone(getNow(), timeZone), isoDate);
    if (dayOffset === 0) return t('common.relativeTime.today');
    if (dayOffset === -1) return t('common.relativeTime.yesterday');
    if (dayOffset === 1) return t('common.relativeTime.tomorrow');
    return formatDate(isoDate);
  }

  /** "8:30", from a time of day ("08:30:00") or from an instant in the school's timezone. */
  function formatTime(value: Date | string): string {
    const isTimeOfDay = typeof value === 'string' && value[2] === ':';
    const time = isTimeOfDay ? value.slice(0, 5) : getTimeInZone(value, timeZone);
    return time.replace(/^0/, '');
  }

  /** "اليوم، 8:30" */
  function formatDateTime(instant: Date | string): string {
    return joinParts(formatRelativeDate(getDateInZone(instant, timeZone)), formatTime(instant));
  }

  /** "منذ 9 دقائق" within the last hour; otherwise as `formatDateTime`. */
  function formatTimeAgo(instant: Date | string, now = getNow()): string {
    const count = Math.floor((now.getTime() - new Date(instant).getTime()) / MS_PER_MINUTE);
    if (count < 1) return t('common.relativeTime.now');
    return count < 60 ? t('common.relativeTime.minutesAgo', { count }) : formatDateTime(instant);
  }

  return {
    formatWeekday,
    formatGregorianDate,
    formatHijriDate,
    formatDate,
    formatFullDate,
    formatShortDate,
    formatDateRange,
    formatDayNumber,
    formatRelativeDate,
    formatTime,
    formatDateTime,
    formatTimeAgo,
  };
}
