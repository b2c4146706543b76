import openApi from '../../../../server/openapi.json';
import { translateError, type TranslatedErrorCode } from '../../i18n';
import type { ErrorCode } from './ApiError';

// The type check fails here when a code has no entry in any feature's `errors` block.
const translateCode = (code: ErrorCode) =>
  translateError({ code: code satisfies TranslatedErrorCode });

test("each of the server's error codes has its own message", () => {
  const codes = openApi.components.schemas.ErrorCode.enum as ErrorCode[];

  expect(codes.filter((code) => translateCode(code) === translateCode('unexpected'))).toEqual([]);
});
