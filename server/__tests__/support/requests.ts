type RequestHeaders = Record<string, string>;

export function postBody(
  server: { url: string },
  body: RequestInit['body'],
  headers: RequestHeaders = {},
): Promise<Response> {
  const options = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
    duplex: 'half' as const,
    // The app's request timeout: a slower response fails the test.
    signal: AbortSignal.timeout(10_000),
  };
  return fetch(`${server.url}/feedback`, options);
}

export function postFeedback(
  server: { url: string },
  submission: unknown = { text: 'Hello' },
  headers: RequestHeaders = {},
): Promise<Response> {
  return postBody(server, JSON.stringify(submission), headers);
}

export async function readError(response: Response) {
  const { error } = (await response.json()) as { error: string };
  return { status: response.status, error };
}
