import { i18n, translations } from './instance';

type Features = (typeof translations)['en'];
type ErrorKeys<Feature> = Feature extends { errors: infer Errors } ? keyof Errors : never;

/** Every code that has a message in some feature's `errors` block. */
export type TranslatedErrorCode = ErrorKeys<Features[keyof Features]>;

/** The fields of the API client's error that the user interface reads. */
interface RequestFailure {
  code?: string;
  status?: number | null;
  details?: Record<string, unknown>;
}

const messageKeysByCode = new Map(
  Object.entries(translations.en).flatMap(([featureName, feature]) =>
    Object.keys('errors' in feature ? feature.errors : {}).map(
      (code) => [code, `${featureName}.errors.${code}`] as const,
    ),
  ),
);

export function readFailure(error: unknown): RequestFailure {
  return typeof error === 'object' && error !== null ? error : {};
}

/** Returns the user's message for `error.code`, with `error.details` interpolated. */
export function translateError(error: unknown): string {
  const { code = 'unexpected', details } = readFailure(error);
  const defaultValue = i18n.t('common.errors.unexpected');
  const key = messageKeysByCode.get(code);
  return key ? i18n.t(key, { defaultValue, replace: details }) : defaultValue;
}
