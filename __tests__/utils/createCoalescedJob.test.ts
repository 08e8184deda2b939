import { createCoalescedJob } from '../../src/utils/createCoalescedJob';

const RUN_DURATION_MS = 100;

let run;
let job;

beforeEach(() => {
  jest.useFakeTimers();
  run = jest.fn(() => new Promise(resolve => setTimeout(resolve, RUN_DURATION_MS)));
  job = createCoalescedJob(run);
});

afterEach(() => jest.useRealTimers());

test('requests during a run cause one further run, after it', async () => {
  job.request();
  await jest.advanceTimersByTimeAsync(1);
  job.request();
  job.request();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS - 2);
  expect(run).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(run).toHaveBeenCalledTimes(2);
});

test('a run cancels a delayed request', async () => {
  job.requestAfter(1_000);
  job.request();
  await jest.advanceTimersByTimeAsync(2_000);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a stopped job does not run', async () => {
  job.request();
  job.stop();
  await jest.runAllTimersAsync();
  expect(run).not.toHaveBeenCalled();
});
