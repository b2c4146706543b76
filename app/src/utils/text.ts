const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g;
const DIACRITICS_AND_TATWEEL = /[\u064b-\u065f\u0670\u0640]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const HONORIFIC = /^(أ|د|م|Mr|Mrs|Ms|Dr)\.\s*/;

/** Shown in place of a figure that has no value. */
export const BLANK_TEXT = '–';

/** Keeps an email, code or fraction in left-to-right order inside Arabic text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps user-entered text of either direction from reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export function getFirstName(fullName: string): string {
  const [first = '', second] = fullName.trim().replace(HONORIFIC, '').split(/\s+/);
  return first === 'عبد' && second ? `${first} ${second}` : first;
}

/** Returns one letter: two Arabic initials would join and read as a word. */
export function getInitial(fullName: string): string {
  const letter = Array.from(getFirstName(fullName))[0] ?? '';
  // On its own, ه reads as the Arabic-Indic digit five.
  return letter === 'ه' ? 'هـ' : letter.toUpperCase();
}

export function normalizeDigits(text: string): string {
  // Both Arabic-Indic blocks start at a multiple of 16, so the low four bits are the digit.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses "7.5", "7,5" or "٧٫٥". Returns null for other input, including the ambiguous "1,000". */
export function parseNumber(text: string): number | null {
  const normalized = normalizeDigits(text)
    .replace(INVISIBLE_MARKS, '')
    .trim()
    .replace(/٫|[,،](?!\d{3}$)/, '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

function normalizeForSearch(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(INVISIBLE_MARKS, '')
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/ؤ/g, 'و')
    .replace(/[ىئ]/g, 'ي')
    .replace(/ة/g, 'ه');
}

/** True when `text` holds every word of `query`, ignoring hamza forms, ة/ه, ى/ي and diacritics. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
