import { getDirection, i18n, type Language } from '../i18n';
import { useAdapters } from '../services/device/AdaptersContext';
import type { LayoutDirection } from '../services/device/layoutDirection';
import { usePreferencesStore } from '../store/preferences';

export async function applyLanguage(language: Language, layoutDirection: LayoutDirection) {
  await layoutDirection.apply(getDirection(language));
  await i18n.changeLanguage(language);
}

/** Returns a function that stores a language and applies it, which reloads the app on a phone. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const { layoutDirection } = useAdapters();
  return async (language) => {
    // `setState` returns the storage write, which must finish before the reload.
    await usePreferencesStore.setState({ language });
    await applyLanguage(language, layoutDirection);
  };
}
