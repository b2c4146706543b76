import type { AxiosRequestConfig } from 'axios';

import { sendSessionRequest } from './authorization';
import { sendRequest } from './http';
import type { ApiPath, HttpMethod, RequestArguments, RequestSettings, ResponseBody } from './types';

interface RequestOptions extends RequestSettings {
  path?: Record<string, string | number>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
  form?: object;
}

function createFormData(fields: object): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) formData.append(name, value);
  }
  return formData;
}

function request<Body>(
  config: AxiosRequestConfig,
  pathTemplate: string,
  options: RequestOptions = {},
): Promise<Body> {
  const { path, query, header, body, form, signal, timeoutMs, accessToken, onUploadProgress } =
    options;
  const requestConfig: AxiosRequestConfig = {
    ...config,
    url: pathTemplate.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(path?.[name]))),
    params: query,
    headers: form ? { ...header, 'Content-Type': 'multipart/form-data' } : header,
    data: form ? createFormData(form) : body,
    signal,
    timeout: timeoutMs,
    onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
  };
  return accessToken === undefined
    ? sendSessionRequest(requestConfig)
    : sendRequest(requestConfig, accessToken);
}

function createMethod<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(path: Path, ...[options]: RequestArguments<Method, Path>) =>
    request<ResponseBody<Method, Path>>({ method }, path, options as RequestOptions);
}

/**
 * The typed API. Paths, parameters, bodies and responses come from the server's OpenAPI file.
 *
 * @example api.get('/sheets/{sheet_id}/entries', { path: { sheet_id }, signal })
 */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
  /** Sends a GET request for a binary response. */
  download: <Path extends ApiPath<'get'>>(
    path: Path,
    ...[options]: RequestArguments<'get', Path>
  ) => request<ArrayBuffer>({ responseType: 'arraybuffer' }, path, options as RequestOptions),
  /** Sends a POST request for a binary response. */
  postAndDownload: <Path extends ApiPath<'post'>>(
    path: Path,
    ...[options]: RequestArguments<'post', Path>
  ) =>
    request<ArrayBuffer>(
      { method: 'post', responseType: 'arraybuffer' },
      path,
      options as RequestOptions,
    ),
};
