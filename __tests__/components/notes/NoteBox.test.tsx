import { screen } from '@testing-library/react-native';
import { openHomeList, pressControl, queryDetailForm, rescanVault } from '../../support/taskDetail';

function openListWithNote(note, otherFiles = {}) {
  return openHomeList(`- [ ] Call bank\n${note.replace(/^/gm, '  ')}\n`, otherFiles);
}

describe('text', () => {
  test.each([
    ['**bold** _italic_ `code` ~~old~~', 'bold italic code old'],
    ['See [[Fees|the fees]]', 'See the fees'],
    ['## Heading', 'Heading'],
    ['> Quote', 'Quote'],
    ['- Item', '•Item'],
    ['```\nlet a = *b*;\n```', 'let a = *b*;'],
  ])('%j is rendered', async (note, expectedText) => {
    await openListWithNote(note);
    expect(screen.getByTestId('note-box')).toHaveTextContent(expectedText);
  });

  test('scrolls in a box of at most 160 pt', async () => {
    await openListWithNote('Ask about fees');
    expect(screen.getByTestId('note-box')).toHaveStyle({ maxHeight: 160 });
  });

  test('a note of comments alone has no box', async () => {
    await openListWithNote('%% private %%');
    expect(screen.queryByTestId('note-box')).toBeNull();
  });

  test('a huge note shows its start and leads to the task', async () => {
    await openListWithNote(
      Array.from({ length: 5_000 }, (_, index) => `- **${index}**`).join('\n'),
    );
    expect(screen.getAllByText(/^\d+$/).length).toBeLessThan(200);
    await pressControl('Read the whole note');
    expect(queryDetailForm()).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a web link opens in the browser, and the list stays', async () => {
    const { links } = await openListWithNote('See [the fees](https://example.com/fees).');
    await pressControl('the fees', 'link');
    expect(links.openedUrls).toEqual(['https://example.com/fees']);
    expect(queryDetailForm()).toBeNull();
  });

  test('no other kind of link can be opened', async () => {
    await openListWithNote('[a](tel:123) [b](mailto:a@example.com) [c](Other.md) [[Other]]');
    expect(screen.getByTestId('note-box')).toHaveTextContent('a b c Other');
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('a link that the system refuses shows a message', async () => {
    const { links } = await openListWithNote('https://example.com');
    jest.spyOn(links, 'openUrl').mockRejectedValue(new Error('No handler'));
    await pressControl('https://example.com', 'link');
    expect(screen.getByTestId('toast')).toHaveTextContent('That link couldn’t be opened.');
  });

  test('a remote image is a link and is not loaded', async () => {
    await openListWithNote('![Chart](https://example.com/chart.png)');
    expect(screen.getByRole('link', { name: 'Chart' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Picture/ })).toBeNull();
  });
});

describe('thumbnails', () => {
  test('a missing picture is marked', async () => {
    await openListWithNote('![](a.png)');
    expect(screen.getByRole('button', { name: /^Picture a.png/ })).toHaveTextContent('Missing');
  });

  test('a tap on a failed download tries it again', async () => {
    const services = await openListWithNote('![](a.png)', { 'a.png': 'png' });
    services.fileSystem.setDownloadStatus('a.png', 'downloadFailed');
    await rescanVault(services);
    await pressControl('Picture a.png, Download failed');
    expect(screen.getByRole('button', { name: 'Picture a.png, Downloading…' })).toBeOnTheScreen();
  });

  test('cloud pictures are requested together', async () => {
    const services = await openListWithNote('![](a.png) ![](b.png)', { 'a.png': '', 'b.png': '' });
    const requestDownloads = jest.spyOn(services.fileSystem, 'requestDownloads');
    services.fileSystem.setDownloadStatus('a.png', 'notDownloaded');
    services.fileSystem.setDownloadStatus('b.png', 'notDownloaded');
    await rescanVault(services);
    expect(requestDownloads.mock.calls).toEqual([[['a.png', 'b.png']]]);
  });

  test('the last of eight tiles leads to the remaining pictures', async () => {
    await openListWithNote(Array.from({ length: 30 }, (_, index) => `![](${index}.png)`).join(' '));
    await pressControl('23 more pictures');
    expect(screen.getByText('8 of 30')).toBeOnTheScreen();
  });
});
