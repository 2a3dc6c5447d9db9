export interface TestResponse {
  status: number;
  body: any;
}

export type RequestSender = (method: string, path: string, body?: unknown) => Promise<TestResponse>;

export function createMethods(sendRequest: RequestSender) {
  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: unknown = {}) => sendRequest('POST', path, body),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string, body?: unknown) => sendRequest('DELETE', path, body),
    sendRequest,
  };
}

export function createTestClient(apiUrl: string, accessToken?: string) {
  return createMethods(async (method, path, body) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {status: response.status, body: text ? JSON.parse(text) : null};
  });
}

/** Returns the body of a set-up request, and fails the test at once if the request failed. */
export async function requireSuccess(request: Promise<TestResponse>) {
  const {status, body} = await request;
  if (status >= 300) {
    throw new Error(`set-up request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
