// Importing this module starts the mock server for the test file.
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import { setApiUrl } from '../src/services/api/http';
import type { ApiPath, HttpMethod, ResponseBody, Schemas } from '../src/services/api/types';

export const API_URL = 'http://api.test';

export interface RecordedRequest {
  path: Record<string, unknown>;
  query: Record<string, string>;
  body: unknown;
  accessToken: string | undefined;
}

type Reply<Body> = Body | Response;
type Responder<Body> =
  Reply<Body> | ((request: RecordedRequest) => Reply<Body> | Promise<Reply<Body>>);

const server = setupServer();

beforeAll(() => {
  setApiUrl(API_URL);
  // A request without a mock gets a 404. A network error would put the whole app offline.
  server.resetHandlers(http.all(`${API_URL}/*`, () => createErrorResponse(404, 'not_found')));
  server.listen({ onUnhandledRequest: 'error' });
});
afterEach(() => server.resetHandlers());
afterAll(() => server.close());

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  details = {},
): Response {
  return HttpResponse.json({ code, message: code, details }, { status });
}

/** A request that gets no response. */
export const createNetworkFailure = (): Response => HttpResponse.error();

function toResponse(reply: unknown): Response {
  if (reply instanceof Response) return reply.type === 'error' ? reply : reply.clone();
  return reply === undefined ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(reply);
}

function createMock<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(
    path: Path,
    responder: Responder<ResponseBody<Method, Path>>,
  ) => {
    const requests: RecordedRequest[] = [];
    const url = API_URL + path.replace(/{(\w+)}/g, ':$1');
    server.use(
      http[method](url, async ({ request, params }) => {
        const isJson = request.headers.get('Content-Type')?.includes('json');
        const text = await request.text();
        const recordedRequest = {
          path: { ...params },
          query: Object.fromEntries(new URL(request.url).searchParams),
          body: isJson && text ? JSON.parse(text) : text,
          accessToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
        };
        requests.push(recordedRequest);
        return toResponse(
          responder instanceof Function ? await responder(recordedRequest) : responder,
        );
      }),
    );
    return requests;
  };
}

/**
 * Answers an API route with a typed body, a `Response`, or a function that returns either. Each
 * call returns the array of the requests that the route receives.
 *
 * @example const requests = mockApi.put('/sheets/{sheet_id}/entries', buildSheet());
 */
export const mockApi = {
  get: createMock('get'),
  post: createMock('post'),
  put: createMock('put'),
  patch: createMock('patch'),
  delete: createMock('delete'),
};
