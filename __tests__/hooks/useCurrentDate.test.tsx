import { act, renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes';
import { CurrentDateProvider, useCurrentDate } from '../../src/hooks/useCurrentDate';
import { ServicesContext } from '../../src/services/ServicesContext';

const HOUR_MS = 3_600_000;

async function renderCurrentDate() {
  const services = createFakeServices();
  const { result } = await renderHook(useCurrentDate, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <CurrentDateProvider>{children}</CurrentDateProvider>
      </ServicesContext>
    ),
  });
  return { result, services };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 30) }));
afterEach(() => jest.useRealTimers());

test('the date is the local one', async () => {
  const { result } = await renderCurrentDate();
  expect(result.current).toBe('2027-01-11');
});

test.each([
  [1, '2027-01-12'],
  [25, '2027-01-13'],
])('%i hours after 23:30 the date is %s', async (hourCount, expectedDate) => {
  const { result } = await renderCurrentDate();
  await act(() => jest.advanceTimersByTime(hourCount * HOUR_MS));
  expect(result.current).toBe(expectedDate);
});

test('a return to the foreground updates the date although no timer fired', async () => {
  const { result, services } = await renderCurrentDate();
  jest.setSystemTime(new Date(2027, 0, 14, 8));
  await act(() => services.lifecycle.emit('foreground'));
  expect(result.current).toBe('2027-01-14');
});
