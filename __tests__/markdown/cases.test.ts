import { applyTaskEdit, EditRefusedError, parseDocument } from '../../src/markdown';
import cases from '../fixtures/markdown-cases.json';

const options = { fileName: 'notes.md', filterTag: 'todo', currentDate: '2027-01-11' };

test.each(cases.filter(each => each.expected))('$name', ({ content, expected }) => {
  expect(parseDocument(content, options)).toMatchObject(expected);
});

test.each(cases.filter(each => 'expectedContent' in each))(
  '$name',
  ({ content, edit, expectedContent }) => {
    expect(applyTaskEdit(content, edit, options)).toBe(expectedContent);
  },
);

test.each(cases.filter(each => each.expectedError))('$name', ({ content, edit }) => {
  expect(() => applyTaskEdit(content, edit, options)).toThrow(EditRefusedError);
});
