export interface CoalescedJob {
  /** Schedules one run. Requests made during a run cause a single further run after it. */
  request: () => void;
  /** Like `request`, after `delayMs`. An earlier run cancels it. */
  requestAfter: (delayMs: number) => void;
  /** Prevents further runs. */
  stop: () => void;
}

/** Runs `run`, which must not reject, on request and never concurrently with itself. */
export function createCoalescedJob(run: () => Promise<void>): CoalescedJob {
  let lastRun = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isScheduled = false;
  let isStopped = false;

  function request() {
    if (isScheduled) return;
    isScheduled = true;
    lastRun = lastRun.then(async () => {
      isScheduled = false;
      clearTimeout(timer);
      if (!isStopped) await run();
    });
  }

  return {
    request,
    requestAfter(delayMs) {
      clearTimeout(timer);
      if (!isStopped) timer = setTimeout(request, delayMs);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
