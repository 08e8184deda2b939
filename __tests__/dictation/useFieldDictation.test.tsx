import { act, fireEvent, screen } from '@testing-library/react-native';
import { getField, openBankTask, pressControl, setFieldText } from '../support/taskDetail';

// The field is the text of the task "Call bank" in Task detail.

async function moveCaret(start, end = start) {
  await fireEvent(getField('Task'), 'selectionChange', {
    nativeEvent: { selection: { start, end } },
  });
}

async function dictateText({ speech }, transcript, micLabel = 'Dictate task') {
  await pressControl(micLabel);
  await act(() => speech.emitResult(transcript));
}

test('words appear at the caret while the recording runs', async () => {
  const services = await openBankTask();
  await moveCaret('Call'.length);
  await dictateText(services, 'The new.');
  expect(getField('Task')).toHaveDisplayValue('Call the new bank');
});

test('words replace the selection', async () => {
  const services = await openBankTask();
  await moveCaret('Call '.length, 'Call bank'.length);
  await dictateText(services, 'Anna');
  expect(getField('Task')).toHaveDisplayValue('Call Anna');
});

test('a second recording continues after the first', async () => {
  const services = await openBankTask();
  await moveCaret('Call'.length);
  await dictateText(services, 'my');
  await pressControl('Stop dictation');
  await dictateText(services, 'old');
  expect(getField('Task')).toHaveDisplayValue('Call my old bank');
});

test('Cancel restores the earlier text', async () => {
  const services = await openBankTask();
  await dictateText(services, 'about fees');
  await pressControl('Cancel dictation');
  expect(getField('Task')).toHaveDisplayValue('Call bank');
});

test('typing ends the recording', async () => {
  const services = await openBankTask();
  await dictateText(services, 'about fees');
  await setFieldText('Task', 'Call bank about fees!');
  expect(services.speech.isRecording()).toBe(false);
});

test('the mic of another field takes over, and each field keeps its own words', async () => {
  const services = await openBankTask();
  await dictateText(services, 'about fees');
  await dictateText(services, 'Bring the card.', 'Dictate note');
  expect(getField('Task')).toHaveDisplayValue('Call bank about fees');
  expect(getField('Note')).toHaveDisplayValue('Bring the card.');
});

test('a screen with two fields explains a denied permission once', async () => {
  const { speech, lifecycle } = await openBankTask();
  speech.setPermission('denied');
  await act(async () => lifecycle.emit('foreground'));
  expect(screen.getAllByText('Tickjot can’t use the microphone')).toHaveLength(1);
});
