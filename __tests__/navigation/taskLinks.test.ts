import { createTaskUrl, parseTaskUrl } from '../../src/navigation/taskLinks';

test.each(['Home.md', 'work/C++ & 50%.md', 'a#b?task=c.md', 'Café/買い物 🛒.md'])(
  'a link to a task in %s parses back to its ids',
  fileId => {
    const taskId = `${fileId}#1k3x-0`;

    expect(parseTaskUrl(createTaskUrl({ id: taskId, fileId }))).toEqual({ fileId, taskId });
  },
);

test('a link is percent-encoded', () => {
  const url = createTaskUrl({ id: 'a b/é.md#1-0', fileId: 'a b/é.md' });

  expect(url).toBe('tickjot://task?file=a%20b%2F%C3%A9.md&task=a%20b%2F%C3%A9.md%231-0');
});

test('a link without a task names only the file', () => {
  expect(parseTaskUrl('tickjot://task?file=Home.md')).toEqual({ fileId: 'Home.md', taskId: null });
});

test.each(['tickjot://task?task=1', 'tickjot://task?file=', 'tickjot://capture?text=file=a'])(
  '%s is not a task link',
  url => {
    expect(parseTaskUrl(url)).toBeNull();
  },
);
