import { useTranslation } from 'react-i18next';

import type { Language } from './instance';

export type Direction = 'rtl' | 'ltr';

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? 'en' : 'ar';
}

export function useDirection(): Direction {
  return getDirection(useLanguage());
}
