import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeCalendarStore } from '../../dev/fakes/calendar';
import { SYSTEM_SETTINGS_URL } from '../../dev/fakes/links';
import { TAGGED } from '../support/createTestStore';
import { renderAppWithVault } from '../support/renderApp';
import { pressControl } from '../support/taskDetail';

const getSwitch = () => screen.getByRole('switch', { name: 'Show in calendar' });

async function turnMirrorOn({ task = 'Call bank 📅 2027-01-14', ...calendarOptions } = {}) {
  const services = await renderAppWithVault({
    files: { 'Home.md': `${TAGGED}- [ ] ${task}\n` },
    calendar: createFakeCalendarStore(calendarOptions),
  });
  await pressControl('Settings', 'tab');
  await pressControl('Show in calendar', 'switch');
  return services;
}

test('acceptance: a due date gives a task an all-day event, and completing the task removes it', async () => {
  const { calendar } = await turnMirrorOn({ task: 'Call bank' });
  await pressControl('Lists', 'tab');
  await pressControl(/^Home/);
  await pressControl('Call bank');
  await pressControl(/^Due date/);
  await fireEvent.changeText(screen.getByLabelText('Picked date'), '2025-06-10');
  await pressControl('Confirm date');
  await pressControl('Save');
  expect(calendar.getEvents()).toMatchObject([{ title: 'Call bank', date: '2025-06-10' }]);

  await pressControl('Call bank', 'checkbox');
  expect(calendar.getEvents()).toEqual([]);
});

test('turning the switch off removes the events', async () => {
  const { calendar } = await turnMirrorOn();
  expect(calendar.getEvents()).toHaveLength(1);
  await pressControl('Show in calendar', 'switch');
  expect(calendar.getEvents()).toEqual([]);
});

test('denied permission leaves the switch off, with a notice and a way to allow it', async () => {
  const { links } = await turnMirrorOn({ permission: { promptResult: 'denied' } });
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/needs full access to your calendar/)).toBeOnTheScreen();
  await pressControl(/^Allow calendar access/);
  expect(links.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test('without a writable calendar the switch stays off and says why', async () => {
  await turnMirrorOn({ calendars: [] });
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/no calendar to add events to/)).toBeOnTheScreen();
});

describe('the calendar picker', () => {
  test('moves the events to the chosen calendar', async () => {
    const { calendar } = await turnMirrorOn();
    await pressControl('Calendar, Home');
    await pressControl('Work, Exchange', 'radio');
    expect(screen.getByRole('button', { name: 'Calendar, Work' })).toBeOnTheScreen();
    expect(calendar.getEvents()).toMatchObject([{ calendarId: 'work' }]);
  });

  test('can retry a failed load', async () => {
    const { calendar } = await turnMirrorOn();
    jest.spyOn(calendar, 'listCalendars').mockRejectedValueOnce(new Error());
    await pressControl('Calendar, Home');
    await pressControl('Try again');
    expect(screen.getByRole('radio', { name: 'Home, iCloud' })).toBeChecked();
  });

  test.each([
    ['Calendar access is off', calendar => calendar.setPermission('denied')],
    ['No calendar to add to', calendar => calendar.setCalendars([])],
  ])('shows "%s" after a change in another app', async (title, changeElsewhere) => {
    const { calendar, lifecycle } = await turnMirrorOn();
    await pressControl('Calendar, Home');
    changeElsewhere(calendar);
    await act(() => lifecycle.emit('foreground'));
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
