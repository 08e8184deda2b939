import { enableMirror } from '../../src/calendar/mirrorSettings';
import { startCalendarMirror } from '../../src/calendar/startCalendarMirror';
import { restoreVault } from '../../src/vault/access';
import { createTestStore, launchStore, TAGGED } from '../support/createTestStore';

export const BANK = `${TAGGED}- [ ] Call bank 📅 2027-01-14\n`;

/** Long enough for the zero-delay timers between the slices of a large reconciliation. */
export const settle = () => jest.advanceTimersByTimeAsync(100);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11) }));
afterEach(() => jest.useRealTimers());

function attachMirror(app) {
  const { calendar } = app.services;
  const stop = startCalendarMirror(app.store, app.services);
  async function runAction(action) {
    const result = await app.dispatch(action);
    await settle();
    return result;
  }
  return {
    ...app,
    calendar,
    stop,
    runAction,
    rescan: () => runAction(restoreVault()),
    enterForeground() {
      app.services.lifecycle.emit('foreground');
      return runAction(restoreVault());
    },
    getEventLabels: () =>
      calendar
        .getEvents()
        .map(({ date, title }) => `${date} ${title}`)
        .sort(),
    /** Returns a function that counts the events created and deleted from now on. */
    spyOnWrites() {
      const spies = [jest.spyOn(calendar, 'createEvents'), jest.spyOn(calendar, 'deleteEvents')];
      return () => spies.flatMap(spy => spy.mock.calls.flat(2)).length;
    },
  };
}

/** A scanned store whose mirror is on and up to date. */
export async function startMirror(files = { 'a.md': BANK }, serviceOverrides = {}) {
  const app = attachMirror(await createTestStore(files, serviceOverrides));
  await app.runAction(enableMirror());
  return app;
}

/** Ends `app` and starts another with its services. The new one has not scanned yet. */
export async function relaunchMirror(app) {
  app.stop();
  void app.persistor.flush();
  await settle();
  const relaunchedApp = attachMirror(await launchStore(app.services));
  await settle();
  return relaunchedApp;
}
