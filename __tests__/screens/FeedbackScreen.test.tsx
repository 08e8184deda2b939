import { act, configure, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { startFeedbackStub } from '../../dev/feedbackStub';
import { goBack } from '../support/goBack';
import { relaunchApp, renderAppWithVault } from '../support/renderApp';

const MESSAGE = 'A bigger widget, please';
const FAILURE_NOTICE = 'No connection – try again later';

// Longer than the app's 10 s request timeout, and than a real request on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

let stub;
let services;

const getField = () => screen.getByLabelText('Your feedback');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function openFeedback() {
  await userEvent.press(await screen.findByRole('tab', { name: /Settings/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Feedback' }));
}

async function sendMessage() {
  await fireEvent.changeText(getField(), MESSAGE);
  await userEvent.press(getSendButton());
}

beforeEach(async () => {
  stub = await startFeedbackStub();
  services = await renderAppWithVault({ feedbackApiUrl: stub.url });
  await openFeedback();
});

afterEach(() => stub.close());

it('sends only the text by default', async () => {
  await sendMessage();
  await screen.findByText('Thank you');
  expect(stub.requests).toEqual([{ method: 'POST', path: '/feedback', body: { text: MESSAGE } }]);
});

it('adds the model and the version when the user opts in', async () => {
  await userEvent.press(screen.getByRole('switch', { name: 'Include device details' }));
  await sendMessage();
  await screen.findByText('Thank you');
  expect(stub.requests[0].body).toEqual({
    text: MESSAGE,
    device: services.device.getModel(),
    appVersion: services.device.getAppVersion(),
  });
});

it('acceptance: shows an error and keeps the draft when feedback is sent offline', async () => {
  services.device.setOnline(false);
  await sendMessage();
  expect(await screen.findByText(FAILURE_NOTICE)).toBeVisible();
  expect(getField()).toHaveDisplayValue(MESSAGE);
  expect(stub.requests).toEqual([]);
});

it.each([200, 429, 503])('keeps the draft after a %i response', async status => {
  stub.setResponse({ status });
  await sendMessage();
  await screen.findByText(FAILURE_NOTICE);
  expect(getField()).toHaveDisplayValue(MESSAGE);
});

it('keeps the draft when the server does not answer within the timeout', async () => {
  stub.setResponse({ delayMs: 60_000 });
  await sendMessage();
  await screen.findByText(FAILURE_NOTICE);
  expect(getField()).toHaveDisplayValue(MESSAGE);
});

it('sends once on a double tap', async () => {
  await fireEvent.changeText(getField(), MESSAGE);
  const { onClick } = getSendButton().props;
  await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  await screen.findByText('Thank you');
  expect(stub.requests).toHaveLength(1);
});

it('sends dictated words', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Dictate feedback' }));
  await act(() => services.speech.emitResult(MESSAGE));
  await userEvent.press(getSendButton());
  await screen.findByText('Thank you');
  expect(stub.requests[0].body).toEqual({ text: MESSAGE });
});

it('keeps the draft across a restart', async () => {
  await fireEvent.changeText(getField(), MESSAGE);
  await relaunchApp(services);
  await openFeedback();
  expect(getField()).toHaveDisplayValue(MESSAGE);
});

it('starts with an empty field after a message was sent', async () => {
  await sendMessage();
  await screen.findByText('Thank you');
  await goBack();
  await openFeedback();
  expect(getField()).toHaveDisplayValue('');
});

it('says how much too long a message is and does not send it', async () => {
  await fireEvent.changeText(getField(), 'a'.repeat(5_003));
  expect(screen.getByText('3 characters too many to send')).toBeVisible();
  expect(getSendButton()).toBeDisabled();
});
