import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

/** A file on the phone, or bytes in memory. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

export interface RequestSettings {
  signal?: AbortSignal;
  /** Replaces the 15-second default, for uploads and imports. */
  timeoutMs?: number;
  /** Receives the share of the request body that has been sent, from 0 to 1. */
  onUploadProgress?: (progress: number) => void;
  /** Replaces the session's token and disables the refresh; `null` sends no token. */
  accessToken?: string | null;
}

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'cookie'>
  : never;

/** A multipart field named `file` takes an `UploadFile`. */
type FormFields<Fields> = {
  [Name in keyof Fields]: Name extends 'file' ? UploadFile : Fields[Name];
};

type BodyOptions<Operation> = Operation extends { requestBody?: never }
  ? unknown
  : Operation extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : Operation extends { requestBody?: { content: { 'multipart/form-data': infer Fields } } }
      ? { form: FormFields<Fields> }
      : never;

type Options<Operation> = ParameterOptions<Operation> & BodyOptions<Operation> & RequestSettings;

/** The options argument, which is optional when the operation requires nothing. */
export type RequestArguments<Method extends HttpMethod, Path extends keyof paths> =
  object extends Options<paths[Path][Method]>
    ? [options?: Options<paths[Path][Method]>]
    : [options: Options<paths[Path][Method]>];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
