import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/app/theme-provider';
import { Text } from '@/components/ui/text';

function Content({ getMessage }) {
  return <Text>{getMessage()}</Text>;
}

function throwRenderError() {
  throw new Error('Render failed');
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('a render error shows the fallback screen', () => {
  render(<Content getMessage={throwRenderError} />, { wrapper: ThemeProvider });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('"Try again" renders the content again', () => {
  const getMessage = jest.fn(throwRenderError);
  render(<Content getMessage={getMessage} />, { wrapper: ThemeProvider });
  getMessage.mockImplementation(() => 'Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
