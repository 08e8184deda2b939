import { selectTaskOrder } from '../../src/tasks/selectors';
import { startTaskOrder } from '../../src/tasks/startTaskOrder';
import { getOpenCount } from '../../src/tasks/taskOrder';
import { directoryChanged } from '../../src/vault/vaultSlice';
import { createTestStore, TAGGED } from '../support/createTestStore';

afterEach(() => jest.useRealTimers());

async function startWithFile(body) {
  const app = await createTestStore({ 'a.md': TAGGED + body });
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) });
  startTaskOrder(app.store, app.services);
  return app;
}

test('an order that was being built for the previous directory is never published', async () => {
  const { store, dispatch, getState } = await startWithFile('- [ ] Task\n'.repeat(2000));
  await Promise.resolve();
  const openCounts = new Set();
  store.subscribe(() => {
    const order = selectTaskOrder(getState());
    if (order) openCounts.add(getOpenCount(order));
  });
  dispatch(directoryChanged({ id: 'other', name: 'Other' }));
  await jest.advanceTimersByTimeAsync(1000);
  expect([...openCounts]).toEqual([0]);
});

test('a return to the foreground regroups for a new date although no timer fired', async () => {
  const { services, getState } = await startWithFile('- [ ] Pay rent 📅 2027-01-12\n');
  await jest.advanceTimersByTimeAsync(0);
  jest.setSystemTime(new Date(2027, 0, 12, 8));
  services.lifecycle.emit('foreground');
  await jest.advanceTimersByTimeAsync(0);
  expect(selectTaskOrder(getState()).groups.today.size).toBe(1);
});
