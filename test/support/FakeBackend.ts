import { API_ERROR_STATUSES, type ApiErrorCode } from '../../src/domain/api/apiError';
import type { FunctionName } from '../../src/services/functions.service';

export interface RecordedRequest {
  name: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

type Responder = (request: RecordedRequest) => Response | Promise<Response>;

export function buildErrorResponse(code: ApiErrorCode, retryAfterSeconds?: number) {
  return Response.json(
    { code, message: code, retryAfterSeconds },
    { status: API_ERROR_STATUSES[code] },
  );
}

/** The `fetch` behind the real functions client. A function without a responder answers 503. */
export class FakeBackend {
  readonly requests: RecordedRequest[] = [];
  private readonly responders = new Map<string, Responder>();

  setResponder(name: FunctionName, responder: Responder) {
    this.responders.set(name, responder);
  }

  fetch = async (url: string, init: RequestInit) => {
    const { pathname, searchParams } = new URL(url);
    const request = {
      name: pathname.slice(1),
      query: Object.fromEntries(searchParams),
      headers: init.headers as Record<string, string>,
      body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
    };
    this.requests.push(request);
    return (
      this.responders.get(request.name)?.(request) ?? new Response('Unavailable', { status: 503 })
    );
  };
}
