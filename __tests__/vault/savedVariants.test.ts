import fs from 'node:fs';
import { join } from 'node:path';
import { getAllFiles } from '../../src/vault/fileIndex';
import { createTestStore } from '../support/createTestStore';

const SAMPLE_DIRECTORY = 'dev/sample-vault';

// Each name gains an accent, so that its NFD form differs.
const sampleNotes = fs
  .readdirSync(SAMPLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('.md'))
  .map(path => ({
    path: `Été/${path.replace('.md', ' é.md')}`,
    content: `${fs.readFileSync(join(SAMPLE_DIRECTORY, path), 'utf8')}\n- [ ] Crème brûlée\n`,
  }));

const changeContent = change => note => ({ ...note, content: change(note.content) });
const changePath = change => note => ({ ...note, path: change(note.path) });

/** YAML forbids tabs, so editors leave the frontmatter's indentation alone. */
function indentWithTabs(content) {
  const [frontmatter] = /^---\n[^]*?\n---\n|^/.exec(content);
  const body = content.slice(frontmatter.length);
  return frontmatter + body.replace(/^(?: {2})+/gm, spaces => '\t'.repeat(spaces.length / 2));
}

const VARIANTS = {
  CRLF: changeContent(content => content.replaceAll('\n', '\r\n')),
  'a BOM': changeContent(content => `\uFEFF${content}`),
  tabs: changeContent(indentWithTabs),
  'no final newline': changeContent(content => content.trimEnd()),
  'NFD names': changePath(path => path.normalize('NFD')),
  'the extension .MD': changePath(path => path.replace(/\.md$/, '.MD')),
};

async function scanNotes(notes) {
  const encoder = new TextEncoder();
  const files = Object.fromEntries(notes.map(note => [note.path, encoder.encode(note.content)]));
  const app = await createTestStore(files);
  return Object.fromEntries(
    getAllFiles(app.getState().scan.files).map(({ id, title, hasFilterTag, tasks }) => [
      id.toLowerCase(),
      {
        title,
        hasFilterTag,
        tasks: tasks.map(({ text, done, depth, dueDate, flag, note, images }) => {
          return { text, done, depth, dueDate, flag, note, images };
        }),
      },
    ]),
  );
}

it('reads the accents of the sample vault', async () => {
  const { tasks } = (await scanNotes(sampleNotes))['été/inbox é.md'];
  expect(tasks.at(-1).text).toBe('Crème brûlée');
});

it.each(Object.entries(VARIANTS))('reads the same tasks with %s', async (_, saveNote) => {
  expect(await scanNotes(sampleNotes.map(saveNote))).toEqual(await scanNotes(sampleNotes));
});

it('reads the same tasks with all variants at once', async () => {
  const variants = Object.values(VARIANTS).reverse();
  const notes = sampleNotes.map(note => variants.reduce((saved, save) => save(saved), note));
  expect(await scanNotes(notes)).toEqual(await scanNotes(sampleNotes));
});
