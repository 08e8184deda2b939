import { parseFilterTag } from '../../src/lists/filterTag';

test.each([
  ['todo', 'todo'],
  [' #Tasks ', 'Tasks'],
  ['todo/home', 'todo/home'],
  ['やること', 'やること'],
])('"%s" is the tag "%s"', (input, tag) => {
  expect(parseFilterTag(input)).toEqual({ tag });
});

test.each([
  ['', /Type a tag/],
  ['#', /Type a tag/],
  ['to do', /spaces/],
  ['a,b', /commas/],
  ['[todo]', /brackets/],
  ['x'.repeat(61), /at most 60/],
])('"%s" is refused with its cause', (input, cause) => {
  expect(parseFilterTag(input).error).toMatch(cause);
});
