import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { useConnectivityStore } from '../../store/connectivity';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

const http = create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `id=1&id=2`.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
}

/** Returns the absolute address of `path`. */
export function getApiUrl(path: string): string {
  return http.getUri({ url: path });
}

function parseErrorBody(data: unknown): Partial<Pick<ApiError, 'code' | 'details'>> {
  if (!(data instanceof ArrayBuffer)) return data ?? {};
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    // A proxy's error page is not JSON; the caller reports it as `unexpected`.
    return {};
  }
}

function toApiError({ response, code }: AxiosError): ApiError {
  if (!response) return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
  const body = parseErrorBody(response.data);
  return new ApiError(body.code ?? 'unexpected', response.status, body.details ?? {});
}

/** Sends one request with `accessToken` and returns its body. Throws `ApiError` on failure. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  accessToken: string | null,
): Promise<Body> {
  const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  try {
    const response = await http.request<Body>({
      ...config,
      headers: { ...config.headers, ...authorization },
    });
    useConnectivityStore.setState({ isServerReachable: true });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
    const apiError = toApiError(error);
    if (apiError.code !== 'timeout') {
      useConnectivityStore.setState({ isServerReachable: apiError.code !== 'network' });
    }
    throw apiError;
  }
}
