import { screen } from '@testing-library/react-native';
import { liftRow } from '../support/dragRow';
import { getCircle, getTaskRow, renderList, runRowAction } from '../support/fileList';

describe('a task without readable text', () => {
  test.each(['#important', '📅 2099-01-05', '![[plan.png]]', '%% private %%'])(
    '%j is shown as "Untitled task"',
    async text => {
      await renderList(`- [ ] ${text}\n`);
      expect(getTaskRow('Untitled task')).toHaveTextContent(/^Untitled task/);
    },
  );

  test('is named in the Move sheet', async () => {
    await renderList('- [ ] #important\n');
    await runRowAction('Untitled task', 'move');
    expect(screen.getByText('“Untitled task” goes to the bottom.')).toBeOnTheScreen();
  });
});

test('a row shows only the start of a huge line', async () => {
  await renderList(`- [ ] ${'word '.repeat(50_000)}\n`);
  expect(screen.getByText(/^word/)).toHaveTextContent(/^[a-z ]{1000,2000}$/);
});

test('a completed task is not shown as overdue', async () => {
  await renderList('- [x] Call bank 📅 2020-01-05\n');
  expect(getTaskRow('Call bank')).toHaveTextContent('Call bank5 Jan 2020');
});

test.each([
  ['its note', () => screen.getByText('Ask about fees')],
  ['its circle', () => getCircle('Call bank')],
])('a long press on %s lifts the row', async (_, getElement) => {
  const { haptics } = await renderList('- [ ] Call bank\n  Ask about fees\n- [ ] Buy milk\n');
  await liftRow('Call bank', getElement());
  expect(haptics.playedEvents).toEqual(['dragStarted']);
});
