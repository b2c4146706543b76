import Constants from 'expo-constants';

/** Returns the server's address, which `app.config.ts` takes from `DAWAM_API_URL` at build time. */
export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('This build has no DAWAM_API_URL setting');
  return apiUrl;
}
