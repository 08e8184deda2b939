import { MAX_TASK_TEXT_LENGTH, moveOverflowToNote } from '../../src/markdown';
import { applyEdit, getRefusalReason, parseTexts } from './helpers';

const FAMILY = '👨‍👩‍👧';
const KANBAN = '---\nkanban-plugin: board\n---\n\n## Next\n\n';

function addTask(content, placement, draft = { text: 'N' }) {
  return applyEdit(content, { type: 'add', placement, draft });
}

describe('placement', () => {
  test.each([
    ['top', '\uFEFF# T\r\n', '\uFEFF- [ ] N\r\n\r\n# T\r\n'],
    ['top', '\n# T\n', '- [ ] N\n\n# T\n'],
    ['top', '1. item\n', '- [ ] N\n1. item\n'],
    ['top', '> - [ ] A\n', '- [ ] N\n\n> - [ ] A\n'],
    ['top', '\n\t- [ ] A\n', '\t- [ ] N\n\n\t- [ ] A\n'],
    ['top', '---\r\na: b\r\n---', '---\r\na: b\r\n---\r\n- [ ] N'],
    ['top', '```\ncode\n', '- [ ] N\n\n```\ncode\n'],
    ['bottom', '\uFEFF', '\uFEFF- [ ] N\n'],
    ['bottom', 'a\r\nb\n\n', 'a\r\nb\n\n- [ ] N\r\n'],
    ['bottom', '- [ ] A\n  ```\n', '- [ ] A\n  ```\n- [ ] N\n'],
    ['bottom', '%%\n', '%%\n- [ ] N\n'],
  ])('at the %s of %j gives %j', (placement, content, expected) => {
    expect(addTask(content, placement)).toBe(expected);
  });

  test.each([
    ['top', '- [ ] A\n\n## Done\n', '- [ ] N\n- [ ] A\n\n## Done\n'],
    ['top', '**Complete**\n- [x] A\n', '**Complete**\n- [ ] N\n- [x] A\n'],
    ['top', '\n## Done\n\n- [x] A\n', '- [ ] N\n\n## Done\n\n- [x] A\n'],
    [
      'bottom',
      '- [ ] A\n\tb\n\n***\n\n## Archive\n',
      '- [ ] A\n\tb\n- [ ] N\n\n***\n\n## Archive\n',
    ],
    ['bottom', '%% kanban:settings\n%%', '- [ ] N\n\n%% kanban:settings\n%%'],
  ])('at the %s of the Kanban lane %j gives %j', (placement, lane, expected) => {
    expect(addTask(KANBAN + lane, placement)).toBe(KANBAN + expected);
  });

  test.each([
    ['~~~\n', 'N', 'unclosedFence'],
    ['<!--\n', 'N', 'unclosedComment'],
    ['%%\n- [ ] A\n', 'N %% aside %%', 'unclosedComment'],
  ])('at the bottom of %j refuses %j as %s', (content, text, reason) => {
    expect(getRefusalReason(() => addTask(content, 'bottom', { text }))).toBe(reason);
  });
});

describe('drafts', () => {
  test.each([
    [{ text: 'N', flag: 'failed', dueDate: '2027-03-04' }, 'N #failed 📅 2027-03-04'],
    [
      { text: 'N #important due:2027-03-04', flag: 'none', dueDate: null },
      'N #important due:2027-03-04',
    ],
    [{ text: 'N #important', flag: 'failed' }, 'N #failed'],
    [{ text: 'N due:2027-03-04', dueDate: '2028-01-02' }, 'N due:2028-01-02'],
    [{ text: 'N', note: 'a\r\n- [ ] b' }, 'N\n  a\n  - \\[ ] b'],
  ])('%j is written as %j', (draft, expected) => {
    expect(addTask('', 'top', draft)).toBe(`- [ ] ${expected}\n`);
  });

  test('text is cut to the limit, but not inside an emoji', () => {
    const start = 'a'.repeat(MAX_TASK_TEXT_LENGTH - 3);
    expect(parseTexts(addTask('', 'top', { text: start + FAMILY }))).toEqual([start]);
  });

  test('addMany keeps their order at the top', () => {
    const edit = { type: 'addMany', placement: 'top', drafts: [{ text: 'A' }, { text: 'B' }] };
    expect(applyEdit('Prose\n', edit)).toBe('- [ ] A\n- [ ] B\n\nProse\n');
  });

  test('addMany changes nothing without any', () => {
    expect(applyEdit('Prose', { type: 'addMany', placement: 'top', drafts: [] })).toBe('Prose');
  });

  test('addMany is refused when one is empty', () => {
    const edit = { type: 'addMany', placement: 'top', drafts: [{ text: 'A' }, { text: '' }] };
    expect(getRefusalReason(() => applyEdit('', edit))).toBe('emptyText');
  });
});

describe('moveOverflowToNote', () => {
  test('leaves text at the limit alone', () => {
    const draft = { text: 'a'.repeat(MAX_TASK_TEXT_LENGTH), flag: 'failed' };
    expect(moveOverflowToNote(draft)).toEqual(draft);
  });

  test('splits at a word and puts the rest before the note', () => {
    const start = 'a'.repeat(MAX_TASK_TEXT_LENGTH - 4);
    expect(moveOverflowToNote({ text: `${start} garden shed`, note: 'key' })).toEqual({
      text: start,
      note: 'garden shed\nkey',
    });
  });

  test.each([FAMILY, '🇳🇴', 'e\u0301\u0302', '庭'])(
    'splits a run of %s between graphemes',
    grapheme => {
      const { text, note } = moveOverflowToNote({ text: `a${grapheme.repeat(600)}` });
      const count = Math.floor((MAX_TASK_TEXT_LENGTH - 1) / grapheme.length);
      expect([text, note]).toEqual([`a${grapheme.repeat(count)}`, grapheme.repeat(600 - count)]);
    },
  );

  test('loses nothing of a grapheme that is longer than the limit', () => {
    const grapheme = `e${'\u0301'.repeat(600)}`;
    const { text, note } = moveOverflowToNote({ text: grapheme });
    expect(text + note).toBe(grapheme);
  });
});
