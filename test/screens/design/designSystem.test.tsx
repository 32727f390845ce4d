import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppError } from '../../../common/errors';
import type { Client } from '../../../src/app/client';
import { ClientProvider } from '../../../src/app/ClientProvider';
import { LanguageProvider } from '../../../src/app/LanguageProvider';
import { QueryProvider } from '../../../src/app/QueryProvider';
import {
  Button,
  ConfirmationSheet,
  ContextMenu,
  ListCard,
  QueryBoundary,
  SwitchRow,
  Text,
  ToastHost,
} from '../../../src/components';
import { createChangeFeed } from '../../../src/services/events/changeFeed';
import { createEmitter } from '../../../src/services/events/createEmitter';
import { i18n } from '../../../src/services/i18n';

const INSETS = { top: 44, right: 0, bottom: 34, left: 0 };
const changes = createChangeFeed();
const statusChanges = createEmitter();
const client: Partial<Client> = {
  changes,
  getStatus: () => 'absent',
  onStatusChange: statusChanges.subscribe,
};
const views = { DatePicker: () => null };

function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <LanguageProvider>
        <ClientProvider client={client as Client} views={views}>
          <QueryProvider>
            {children}
            <ToastHost />
          </QueryProvider>
        </ClientProvider>
      </LanguageProvider>
    </SafeAreaInsetsContext>
  );
}

const OPTIONS = { wrapper: Providers };

beforeAll(async () => {
  await i18n.changeLanguage('en-GB');
  jest.useFakeTimers();
});

test.each([
  [1, 1],
  [2, 2],
])(
  'at font scale %d, a list card allows its title %d lines',
  (fontScale, lineCount) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(<ListCard title="+44 7400 123456" meta="4:12 PM" />, OPTIONS);

    expect(screen.getByText('+44 7400 123456')).toHaveProp(
      'numberOfLines',
      lineCount,
    );
  },
);

describe('queries', () => {
  function PersonaName({ loadName }: { loadName(): Promise<string> }) {
    const query = useQuery({
      queryKey: ['personas', 'name'],
      queryFn: loadName,
    });
    return (
      <QueryBoundary query={query}>{name => <Text>{name}</Text>}</QueryBoundary>
    );
  }

  test('a published topic reloads its queries', async () => {
    const loadName = jest
      .fn()
      .mockResolvedValueOnce('Selling')
      .mockResolvedValue('Dating');
    render(<PersonaName loadName={loadName} />, OPTIONS);
    await screen.findByText('Selling');

    changes.publish('personas');

    expect(await screen.findByText('Dating')).toBeOnTheScreen();
  });

  test('a topic published during the initial fetch restarts it', async () => {
    const loadName = jest
      .fn()
      .mockReturnValueOnce(new Promise(() => {}))
      .mockResolvedValue('Dating');
    render(<PersonaName loadName={loadName} />, OPTIONS);

    changes.publish('personas');

    expect(await screen.findByText('Dating')).toBeOnTheScreen();
  });

  test('changes published during a refetch share one more refetch', async () => {
    const loadName = jest
      .fn()
      .mockResolvedValueOnce('Selling')
      .mockImplementationOnce(
        () => new Promise(resolve => setTimeout(() => resolve('Work'), 500)),
      )
      .mockResolvedValue('Dating');
    render(<PersonaName loadName={loadName} />, OPTIONS);
    await screen.findByText('Selling');

    for (let changeIndex = 0; changeIndex < 10; changeIndex += 1) {
      changes.publish('personas');
      await act(() => jest.advanceTimersByTimeAsync(1));
    }
    await screen.findByText('Dating');

    expect(loadName).toHaveBeenCalledTimes(3);
  });

  test('a failed query can be retried', async () => {
    const loadName = jest
      .fn()
      .mockRejectedValueOnce(new AppError('NO_CONNECTION'))
      .mockResolvedValue('Dating');
    render(<PersonaName loadName={loadName} />, OPTIONS);

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Dating')).toBeOnTheScreen();
  });

  test('the cache is cleared when the account is erased', () => {
    const queryClient = renderHook(() => useQueryClient(), OPTIONS).result
      .current;
    queryClient.setQueryData(['personas'], ['Selling']);

    statusChanges.emit();

    expect(queryClient.getQueryData(['personas'])).toBeUndefined();
  });
});

describe('a failed mutation', () => {
  const ERROR_MESSAGE = 'Number just taken, pick another';

  async function runFailingMutation(suppressErrorToast: boolean) {
    const { result } = renderHook(
      () =>
        useMutation({
          mutationFn: () => Promise.reject(new AppError('NUMBER_TAKEN')),
          meta: { suppressErrorToast },
        }),
      OPTIONS,
    );
    act(() => result.current.mutate());
    await waitFor(() => expect(result.current.isError).toBe(true));
  }

  test('shows an error toast', async () => {
    await runFailingMutation(false);

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('shows no toast with suppressErrorToast', async () => {
    await runFailingMutation(true);

    expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
  });
});

describe.each(['button', 'menuitem'] as const)(
  'an overlay action with role %s',
  role => {
    function DeleteOverlay({ onDelete }: { onDelete(): void }) {
      const [visible, setVisible] = useState(true);
      const props = { visible, onClose: () => setVisible(false) };
      return role === 'button' ? (
        <ConfirmationSheet
          {...props}
          icon={Trash}
          title="Delete it?"
          message="This is final."
          confirmLabel="Delete"
          onConfirm={onDelete}
        />
      ) : (
        <ContextMenu
          {...props}
          items={[{ icon: Trash, label: 'Delete', onPress: onDelete }]}
        />
      );
    }

    function waitUntilClosed() {
      return waitFor(() =>
        expect(screen.queryByText('Delete')).not.toBeOnTheScreen(),
      );
    }

    test('runs once, after the overlay has closed', async () => {
      const onDelete = jest.fn();
      render(<DeleteOverlay onDelete={onDelete} />, OPTIONS);

      fireEvent.press(screen.getByRole(role, { name: 'Delete' }));
      expect(onDelete).not.toHaveBeenCalled();
      await waitUntilClosed();

      expect(onDelete).toHaveBeenCalledTimes(1);
    });

    test('does not run when the scrim is pressed', async () => {
      const onDelete = jest.fn();
      render(<DeleteOverlay onDelete={onDelete} />, OPTIONS);

      fireEvent.press(screen.getByRole('button', { name: 'Close' }));
      await waitUntilClosed();

      expect(onDelete).not.toHaveBeenCalled();
    });
  },
);

describe('controls', () => {
  test('a loading button ignores presses', () => {
    const onPress = jest.fn();
    render(<Button label="Save" loading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  test('pressing a switch row toggles its value', () => {
    const onValueChange = jest.fn();
    render(
      <SwitchRow label="Get a number" value onValueChange={onValueChange} />,
    );

    fireEvent.press(
      screen.getByRole('switch', { name: 'Get a number', checked: true }),
    );

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});
