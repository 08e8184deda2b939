import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';

const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

beforeEach(async () => {
  // React logs the errors that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  getContent.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

afterEach(() => jest.restoreAllMocks());

test('a render error shows the fallback', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('"Try again" renders the content again', async () => {
  getContent.mockImplementation(() => 'Recovered');
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
