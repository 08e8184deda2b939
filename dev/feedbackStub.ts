import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { startLoopbackServer, type LoopbackServer } from './loopbackServer';

export interface FeedbackStubResponse {
  status?: number;
  delayMs?: number;
}

export interface RecordedRequest {
  method: string | undefined;
  path: string | undefined;
  /** The parsed JSON body. */
  body: unknown;
}

export interface FeedbackStub extends LoopbackServer {
  requests: RecordedRequest[];
  /** Applies to every later request. The default is 204 with no delay. */
  setResponse(response: FeedbackStubResponse): void;
}

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };

/** Starts a stand-in for the feedback server on a free loopback port. */
export async function startFeedbackStub(
  initialResponse: FeedbackStubResponse = {},
): Promise<FeedbackStub> {
  const requests: RecordedRequest[] = [];
  let scriptedResponse = initialResponse;

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const body: unknown = JSON.parse(await text(request));
    requests.push({ method: request.method, path: request.url, body });

    const { status = 204, delayMs = 0 } = scriptedResponse;
    const sendResponse = () => response.writeHead(status, CORS_HEADERS).end();
    if (delayMs === 0) {
      sendResponse();
      return;
    }
    const timer = setTimeout(sendResponse, delayMs);
    response.on('close', () => clearTimeout(timer));
  }

  return {
    ...(await startLoopbackServer(handleRequest)),
    requests,
    setResponse(response) {
      scriptedResponse = response;
    },
  };
}
