import { formatDueDate } from '../../src/components/dueDateLabel';

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-22', 'Fri 22 Jan'],
  ['2028-01-22', '22 Jan 2028'],
  ['2027-01-10', 'Since yesterday'],
  ['2027-01-08', 'Since Friday'],
  ['2027-01-04', 'Since 4 Jan'],
  ['2025-06-10', 'Since 10 Jun 2025'],
])('on Monday 11 January 2027, %s reads "%s"', (dueDate, label) => {
  expect(formatDueDate(dueDate, '2027-01-11')).toBe(label);
});

test('the day after a daylight saving change is tomorrow', () => {
  expect(formatDueDate('2027-03-15', '2027-03-14')).toBe('Tomorrow');
});
