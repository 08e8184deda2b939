import { formatFieldNames } from '../../src/taskDetail/fieldLabels';
import { formatLongDate } from '../../src/taskDetail/formatLongDate';
import { quoteExcerpt } from '../../src/utils/quoteExcerpt';

test.each([
  ['2027-01-10', 'Yesterday, 10 January'],
  ['2027-01-11', 'Today, 11 January'],
  ['2027-01-12', 'Tomorrow, 12 January'],
  ['2027-01-22', 'Friday, 22 January'],
  ['2028-01-07', 'Fri, 7 Jan 2028'],
])('formatLongDate shows %s as "%s"', (date, expectedLabel) => {
  expect(formatLongDate(date, '2027-01-11')).toBe(expectedLabel);
});

test('formatFieldNames joins the last name with "and"', () => {
  expect(formatFieldNames(['note', 'dueDate', 'flag'])).toBe('note, due date and flag');
});

test('quoteExcerpt never cuts inside an emoji', () => {
  expect(quoteExcerpt('ab👩‍👩‍👧cd', 3)).toBe('“ab👩‍👩‍👧…”');
});
