import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openBankTask, openHomeList, pressControl, rescanVault } from '../support/taskDetail';

const BODY = '- [ ] Call bank\n  ![](a.png) ![](files/b.png)\n  ![[c.png|200]]\n';
const IMAGES = { 'a.png': 'png', 'files/b.png': 'png', 'files/deep/c.png': 'png' };

const getButton = name => screen.getByRole('button', { name });

async function openFirstPicture() {
  const services = await openHomeList(BODY, IMAGES);
  await pressControl('Picture a.png');
  return services;
}

async function setFirstDownloadStatus(services, status) {
  services.fileSystem.setDownloadStatus('a.png', status);
  await rescanVault(services);
}

test('acceptance: two taps on the right arrow show the third of three pictures', async () => {
  await openFirstPicture();
  await pressControl('Next picture');
  await pressControl('Next picture');
  expect(screen.getByLabelText('c.png').props.source).toMatchObject([
    { uri: 'file:///vault/files/deep/c.png' },
  ]);
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(getButton('Next picture')).toBeDisabled();
});

test('the left arrow is disabled at the first picture', async () => {
  await openFirstPicture();
  expect(getButton('Previous picture')).toBeDisabled();
  expect(getButton('Next picture')).toBeEnabled();
});

test('opens at the tapped picture, under the task’s text', async () => {
  await openHomeList(BODY, IMAGES);
  await pressControl('Picture b.png');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Call bank' })).toBeOnTheScreen();
});

test('Close returns to Task detail', async () => {
  await openBankTask(BODY, IMAGES);
  await pressControl('Picture a.png');
  await pressControl('Close');
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Call bank');
});

test('a cloud picture is requested, and shown once it has downloaded', async () => {
  const services = await openFirstPicture();
  const requestDownloads = jest.spyOn(services.fileSystem, 'requestDownloads');
  await setFirstDownloadStatus(services, 'notDownloaded');
  expect(screen.getByText('Downloading…')).toBeOnTheScreen();
  expect(requestDownloads).toHaveBeenCalledWith(['a.png']);
  await setFirstDownloadStatus(services, 'downloaded');
  expect(screen.getByLabelText('a.png')).toBeOnTheScreen();
});

test('a failed download can be tried again', async () => {
  await setFirstDownloadStatus(await openFirstPicture(), 'downloadFailed');
  expect(screen.getByText('Download failed')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(screen.getByText('Downloading…')).toBeOnTheScreen();
});

test('a missing picture is found by "Try again" once it is back', async () => {
  const { fileSystem } = await openHomeList(BODY);
  await pressControl(/^Picture a.png/);
  expect(screen.getByText('Picture not found')).toBeOnTheScreen();
  fileSystem.setContent('a.png', 'png');
  await pressControl('Try again');
  expect(screen.getByLabelText('a.png')).toBeOnTheScreen();
});

test('a picture that cannot be decoded says so', async () => {
  await openFirstPicture();
  await fireEvent(screen.getByLabelText('a.png'), 'error', { nativeEvent: { error: 'Bad data' } });
  expect(screen.getByText('Can’t show this picture')).toBeOnTheScreen();
});

describe('zoom', () => {
  const { width, height } = Dimensions.get('window');
  const wholePage = { x: 0, y: 0, width, height };
  const { scrollResponderZoomTo } = ScrollView.prototype;
  const firePageEvent = (name, zoomScale, y = 0) =>
    fireEvent(screen.getByTestId('picture-page'), name, {
      nativeEvent: { zoomScale, contentOffset: { x: 0, y } },
    });
  const doubleTap = () =>
    act(() =>
      fireGestureHandler(getByGestureTestId('picture-double-tap'), [
        { state: State.ACTIVE, x: 100, y: 200 },
      ]),
    );

  beforeEach(openFirstPicture);

  test('a double tap zooms in around the finger', async () => {
    await doubleTap();
    const expectedRect = { x: 60, y: 120, width: width / 2.5, height: height / 2.5 };
    expect(scrollResponderZoomTo).toHaveBeenLastCalledWith(expectedRect);
  });

  test('a double tap on a zoomed picture zooms out', async () => {
    await firePageEvent('scroll', 3);
    await doubleTap();
    expect(scrollResponderZoomTo).toHaveBeenLastCalledWith(wholePage);
  });

  test('a picture that is left is zoomed out', async () => {
    await firePageEvent('scroll', 3);
    await pressControl('Next picture');
    expect(scrollResponderZoomTo).toHaveBeenLastCalledWith({ ...wholePage, animated: false });
  });

  test('a pull down closes the viewer', async () => {
    await firePageEvent('scrollEndDrag', 1, -120);
    expect(screen.queryByTestId('picture-viewer')).toBeNull();
  });

  test('a pull down on a zoomed picture only pans it', async () => {
    await firePageEvent('scroll', 3);
    await firePageEvent('scrollEndDrag', 3, -120);
    expect(screen.getByTestId('picture-viewer')).toBeOnTheScreen();
  });
});
