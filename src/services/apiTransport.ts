import type {ErrorResponse, RequestError} from '@tramline/domain';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const STATUSES_WITHOUT_BODY = [202, 204];

export interface ApiRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | null | undefined>;
  body?: object;
  /** Sent as a multipart body, instead of the JSON `body`. */
  formData?: FormData;
  accessToken?: string;
}

export type ApiResult<Data = unknown> =
  {status: number; data: Data; error?: undefined} | {error: RequestError};

export interface ApiTransport {
  /** Never rejects: every failure is a result with `error`. */
  sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>>;
}

export const NETWORK_FAILURE: {error: RequestError} = {error: {status: null, code: 'network'}};

function buildQueryString(query: ApiRequest['query'] = {}): string {
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return parameters.length > 0 ? `?${parameters.join('&')}` : '';
}

/** Rejects when the response is not the API's JSON, as with a Wi-Fi sign-in page. */
async function parseResponse<Data>(response: Response): Promise<ApiResult<Data>> {
  const {status} = response;
  const body = STATUSES_WITHOUT_BODY.includes(status) ? null : await response.json();
  if (response.ok) {
    return {status, data: body};
  }
  const {error} = body as ErrorResponse;
  return error.code ? {error: {...error, status}} : NETWORK_FAILURE;
}

export function createHttpTransport(apiUrl: string): ApiTransport {
  return {
    async sendRequest({path, method = 'GET', query, body, formData, accessToken}) {
      const controller = new AbortController();
      const timeoutMs = formData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(apiUrl + path + buildQueryString(query), {
          method,
          headers: {
            ...(body && {'Content-Type': 'application/json'}),
            ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
          },
          body: body ? JSON.stringify(body) : formData,
          signal: controller.signal,
        });
        return await parseResponse(response);
      } catch {
        return controller.signal.aborted
          ? {error: {status: null, code: 'timeout'}}
          : NETWORK_FAILURE;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
