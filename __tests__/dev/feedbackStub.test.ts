import axios from 'axios';
import { startFeedbackStub } from '../../dev/feedbackStub';

let stub;

function postFeedback(timeout = 0) {
  const config = { proxy: false, timeout, validateStatus: null };
  return axios.post(`${stub.url}/feedback`, { text: 'Hello' }, config);
}

beforeEach(async () => {
  stub = await startFeedbackStub();
});

afterEach(() => stub.close());

test('records each request', async () => {
  await postFeedback();
  expect(stub.requests).toEqual([{ method: 'POST', path: '/feedback', body: { text: 'Hello' } }]);
});

test('answers with the chosen status', async () => {
  stub.setResponse({ status: 503 });
  expect((await postFeedback()).status).toBe(503);
});

test('a delayed answer causes a client timeout', async () => {
  stub.setResponse({ delayMs: 60_000 });
  await expect(postFeedback(50)).rejects.toMatchObject({ code: 'ECONNABORTED' });
});
