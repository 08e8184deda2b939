import { requireNativeModule } from 'expo';
import { FILE_ERROR_CODES, FileSystemError } from '../../src/services/fileSystem';
import { createCalendarStore } from '../../src/services/native/calendar';
import { createCaptureQueue } from '../../src/services/native/captureQueue';
import { createFileSystem } from '../../src/services/native/fileSystem';
import { createSpeechRecognizer } from '../../src/services/native/speech';
import { createWidgetStore } from '../../src/services/native/widget';
import snapshot from '../fixtures/widget-snapshot.json';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createWrapper(createService, nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule);
  return createService();
}

const rejectWithCode = code => () => Promise.reject(Object.assign(new Error('Failed'), { code }));

describe('the file system', () => {
  test.each(FILE_ERROR_CODES)('keeps the native error code %s', async code => {
    const fileSystem = createWrapper(createFileSystem, { createFile: rejectWithCode(code) });
    await expect(fileSystem.createFile('a.md', '')).rejects.toMatchObject({ code });
  });

  test.each([
    'pickDirectory',
    'restoreAccess',
    'listFiles',
    'readFiles',
    'replaceFile',
    'createFile',
    'requestDownloads',
  ])('%s reports an unknown native error as ioFailure', async method => {
    const fileSystem = createWrapper(createFileSystem, {
      [method]: rejectWithCode('ERR_UNEXPECTED'),
    });
    const error = await fileSystem[method]().catch(error => error);
    expect(error).toBeInstanceOf(FileSystemError);
    expect(error).toMatchObject({ code: 'ioFailure', message: 'Failed' });
  });

  test('passes the expected content before the new content', async () => {
    const replaceFile = jest.fn();
    await createWrapper(createFileSystem, { replaceFile }).replaceFile('a.md', 'old', 'new');
    expect(replaceFile).toHaveBeenCalledWith('a.md', 'old', 'new');
  });

  test.each([{ id: '/Notes', name: 'Notes' }, null])('resolves a pick to %j', async directory => {
    const fileSystem = createWrapper(createFileSystem, {
      pickDirectory: async () => ({ directory }),
    });
    await expect(fileSystem.pickDirectory()).resolves.toEqual(directory);
  });

  test('gives an empty URI for a path that Swift refuses', () => {
    const fileSystem = createWrapper(createFileSystem, { getFileUri: () => null });
    expect(fileSystem.getFileUri('../a.png')).toBe('');
  });
});

test('the calendar passes a query as prefix, start and end', async () => {
  const listEvents = jest.fn();
  const query = { urlPrefix: 'tickjot://', startDate: '2027-01-01', endDate: '2027-12-31' };
  await createWrapper(createCalendarStore, { listEvents }).listEvents(query);
  expect(listEvents).toHaveBeenCalledWith('tickjot://', '2027-01-01', '2027-12-31');
});

test.each([
  ['speech recognizer', createSpeechRecognizer],
  ['capture queue', createCaptureQueue],
])('the %s delivers events until unsubscribed', (_name, createService) => {
  const nativeListeners = new Set();
  const emitEvent = () => nativeListeners.forEach(nativeListener => nativeListener({}));
  const service = createWrapper(createService, {
    addListener(_eventName, nativeListener) {
      nativeListeners.add(nativeListener);
      return { remove: () => nativeListeners.delete(nativeListener) };
    },
  });
  const listener = jest.fn();

  const unsubscribe = service.subscribe(listener);
  emitEvent();
  unsubscribe();
  emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('the widget store', () => {
  async function getWrittenSnapshot(snapshot) {
    const writeSnapshot = jest.fn();
    await createWrapper(createWidgetStore, { writeSnapshot }).writeSnapshot(snapshot);
    return JSON.parse(writeSnapshot.mock.calls[0][0]);
  }

  test('writes the snapshot as JSON', async () => {
    expect(await getWrittenSnapshot(snapshot)).toEqual(snapshot);
  });

  test('replaces half of an emoji and keeps a whole one', async () => {
    const items = [{ ...snapshot.items[0], text: '🍋🍋'.slice(0, 3) }];
    const writtenSnapshot = await getWrittenSnapshot({ ...snapshot, items });
    expect(writtenSnapshot.items[0].text).toBe('🍋\uFFFD');
  });
});
