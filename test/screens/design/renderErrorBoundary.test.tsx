import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LanguageProvider } from '../../../src/app/LanguageProvider';
import { RenderErrorBoundary } from '../../../src/app/RenderErrorBoundary';
import { Text } from '../../../src/components';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const RENDER_ERROR = new TypeError('render failed');
let onError, queryClient, shouldThrow;

function Content() {
  if (shouldThrow) {
    throw RENDER_ERROR;
  }
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  onError = jest.fn();
  queryClient = new QueryClient();
  shouldThrow = true;
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <LanguageProvider>
        <QueryClientProvider client={queryClient}>
          <RenderErrorBoundary onError={onError}>
            <Content />
          </RenderErrorBoundary>
        </QueryClientProvider>
      </LanguageProvider>
    </SafeAreaInsetsContext>,
  );
});

test('reports a render error once', () => {
  expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('renders the children again on retry', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('discards cached query data on retry', () => {
  queryClient.setQueryData(['personas'], [null]);

  fireEvent.press(screen.getByText('Try again'));

  expect(queryClient.getQueryData(['personas'])).toBeUndefined();
});
