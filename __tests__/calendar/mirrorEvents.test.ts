import { createFakeCalendarStore, sampleCalendars } from '../../dev/fakes/calendar';
import { enableMirror } from '../../src/calendar/mirrorSettings';
import { toggleTask } from '../../src/reward/toggleTask';
import { settingsChanged } from '../../src/store/settingsSlice';
import { interveneBefore, TAGGED } from '../support/createTestStore';
import { relaunchMirror, settle, startMirror } from './mirrorHarness';

const BANK_EVENT = '2027-01-14 Call bank';
const FAR_TASKS = `${TAGGED}- [ ] Past 📅 1970-01-01\n- [ ] Future 📅 9999-12-31\n`;
const turnOff = settingsChanged({ calendarMirror: false });

const tickBank = app => app.runAction(toggleTask(app.getTask('a.md', 'Call bank')));
const getCalendarIds = app => app.calendar.getEvents().map(event => event.calendarId);

function editEvents(app, changes) {
  app.calendar.setEvents(app.calendar.getEvents().map(event => ({ ...event, ...changes })));
}

describe('after a change in the Calendar app', () => {
  test.each([
    ['deleted', () => []],
    ['duplicated', event => [event, { ...event, id: 'copy' }]],
    ['moved to another day', event => [{ ...event, date: '2028-05-01' }]],
  ])('a task whose event was %s has one event on its date', async (_, editEvent) => {
    const app = await startMirror();
    app.calendar.setEvents(app.calendar.getEvents().flatMap(editEvent));
    await app.enterForeground();
    expect(app.getEventLabels()).toEqual([BANK_EVENT]);
  });

  test('a tick deletes an event whose id was reassigned', async () => {
    const app = await startMirror();
    editEvents(app, { id: 'after-sync' });
    await tickBank(app);
    expect(app.getEventLabels()).toEqual([]);
  });

  test('the mirror follows a calendar whose id was reassigned', async () => {
    const app = await startMirror();
    editEvents(app, { calendarId: 'home-2' });
    app.calendar.setCalendars([{ ...sampleCalendars[0], id: 'home-2' }]);
    await app.enterForeground();
    expect(app.getState().settings).toMatchObject({ calendarMirror: true, calendarId: 'home-2' });
  });

  test('a deleted calendar turns the mirror off instead of filling another', async () => {
    const app = await startMirror();
    app.calendar.setCalendars(sampleCalendars.slice(1));
    await app.enterForeground();
    expect([app.getState().settings.calendarMirror, app.getEventLabels()]).toEqual([false, []]);
    expect(app.getToast().message).toContain('the calendar you chose is gone');
  });
});

test('events of the user are never touched', async () => {
  const event = { calendarId: 'home', title: 'Call bank', date: '2027-01-14' };
  const events = [
    { ...event, id: 'web', url: 'https://example.com' },
    { ...event, id: 'list', url: 'tickjot://task?file=a.md' },
    { ...event, id: 'task', url: 'tickjot://task?file=a.md&task=1' },
  ];
  const app = await startMirror(undefined, { calendar: createFakeCalendarStore({ events }) });
  await app.runAction(turnOff);
  expect(app.calendar.getEvents()).toEqual(events);
});

describe('in a calendar that is shared with another user of the app', () => {
  async function startBothMirrors() {
    const otherApp = await startMirror({ 'a.md': `${TAGGED}- [ ] Walk dog 📅 2027-01-20\n` });
    otherApp.stop();
    return startMirror(undefined, { calendar: otherApp.calendar });
  }

  test('their events survive a reconciliation', async () => {
    const app = await startBothMirrors();
    expect(app.getEventLabels()).toEqual([BANK_EVENT, '2027-01-20 Walk dog']);
  });

  test('their events survive turning the mirror off', async () => {
    const app = await startBothMirrors();
    await app.runAction(turnOff);
    expect(app.getEventLabels()).toEqual(['2027-01-20 Walk dog']);
  });
});

test('after a reinstall, a tick removes the event that the earlier install created', async () => {
  const { calendar, stop } = await startMirror();
  stop();
  const app = await startMirror(undefined, { calendar });
  await tickBank(app);
  expect(app.getEventLabels()).toEqual([]);
});

test('choosing another calendar moves the events', async () => {
  const app = await startMirror();
  await app.runAction(settingsChanged({ calendarId: 'work' }));
  expect(getCalendarIds(app)).toEqual(['work']);
});

describe('events far in the past and future', () => {
  test('are deleted when their tasks vanish while the app is closed', async () => {
    const app = await relaunchMirror(await startMirror({ 'a.md': FAR_TASKS }));
    expect(app.getEventLabels()).toHaveLength(2);
    app.fileSystem.deleteFile('a.md');
    await app.rescan();
    expect(app.getEventLabels()).toEqual([]);
  });

  test('are not duplicated by a new install', async () => {
    const { calendar, stop } = await startMirror({ 'a.md': FAR_TASKS });
    stop();
    const app = await startMirror({ 'a.md': FAR_TASKS }, { calendar });
    expect(app.getEventLabels()).toEqual(['1970-01-01 Past', '9999-12-31 Future']);
  });

  test('are found without a query of the years between', async () => {
    const app = await startMirror({ 'a.md': FAR_TASKS });
    const listEvents = jest.spyOn(app.calendar, 'listEvents');
    await app.enterForeground();
    const ranges = listEvents.mock.calls.map(([query]) => `${query.startDate} ${query.endDate}`);
    expect(ranges.sort()).toEqual([
      '1970-01-01 1970-12-31',
      '2024-01-01 2030-12-31',
      '9999-01-01 9999-12-31',
    ]);
  });
});

describe('turning the mirror off', () => {
  test('removes the events that were still being created', async () => {
    const app = await startMirror();
    await app.runAction(turnOff);
    interveneBefore(app.calendar, 'createEvents', () => app.dispatch(turnOff));
    await app.runAction(enableMirror());
    expect(app.getEventLabels()).toEqual([]);
  });

  test('removes the events at the next launch if the process ends first', async () => {
    const app = await startMirror();
    app.stop();
    await app.runAction(turnOff);
    expect(app.getEventLabels()).toEqual([BANK_EVENT]);
    expect((await relaunchMirror(app)).getEventLabels()).toEqual([]);
  });

  test('ends all calendar access once the events are gone', async () => {
    const app = await startMirror();
    await app.runAction(turnOff);
    const listEvents = jest.spyOn(app.calendar, 'listEvents');
    await (await relaunchMirror(app)).rescan();
    expect(listEvents).not.toHaveBeenCalled();
  });
});

describe('a revoked permission', () => {
  async function revokeAndTick() {
    const app = await startMirror();
    app.calendar.setPermission('denied');
    await tickBank(app);
    return app;
  }

  test('turns the mirror off with a notice', async () => {
    const app = await revokeAndTick();
    expect(app.getState().settings.calendarMirror).toBe(false);
    expect(app.getToast().message).toContain('needs full access');
  });

  test('leaves no event behind once it is granted again', async () => {
    const app = await revokeAndTick();
    app.calendar.setPermission('granted');
    expect((await relaunchMirror(app)).getEventLabels()).toEqual([]);
  });
});

describe('a failing calendar', () => {
  async function tickWithFailure() {
    const app = await startMirror();
    const deleteEvents = jest.spyOn(app.calendar, 'deleteEvents').mockRejectedValue(new Error());
    await tickBank(app);
    return { app, deleteEvents };
  }

  test('is reported once', async () => {
    const { app } = await tickWithFailure();
    const toast = app.getToast();
    await app.rescan();
    await jest.advanceTimersByTimeAsync(300_000);
    expect(toast.message).toContain('couldn’t be updated');
    expect(app.getToast()).toBe(toast);
  });

  test('is retried without a user action', async () => {
    const { app, deleteEvents } = await tickWithFailure();
    deleteEvents.mockRestore();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.getEventLabels()).toEqual([]);
  });

  test('gets no duplicate from a call that saved and then rejected', async () => {
    const app = await startMirror();
    const { createEvents } = app.calendar;
    jest.spyOn(app.calendar, 'createEvents').mockImplementationOnce(async drafts => {
      await createEvents(drafts);
      throw new Error('Commit reported a failure');
    });
    app.dispatch(settingsChanged({ calendarId: 'work' }));
    await settle();
    expect(getCalendarIds(app)).toEqual(['work']);
  });
});
