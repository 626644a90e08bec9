import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';

import { renderThemed } from '../support/theme';

function ScreenWithSheet({ visible, onDismiss }) {
  return (
    <>
      <Text>Screen content</Text>
      <BottomSheet visible={visible} title="Hotspot setup" onDismiss={onDismiss}>
        <Text>Sheet content</Text>
      </BottomSheet>
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the back gesture dismisses a sheet', () => {
  const onDismiss = jest.fn();
  renderThemed(<ScreenWithSheet visible onDismiss={onDismiss} />);

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('an open sheet hides the screen behind it from TalkBack', () => {
  renderThemed(<ScreenWithSheet visible onDismiss={jest.fn()} />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

test('closing a sheet returns the screen to TalkBack', () => {
  renderThemed(<ScreenWithSheet visible onDismiss={jest.fn()} />);

  screen.rerender(<ScreenWithSheet visible={false} onDismiss={jest.fn()} />);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test.each([
  ['Clear', 'onConfirm'],
  ['Cancel', 'onCancel'],
])('the %s button of a confirm dialog calls %s', async (buttonName, handlerName) => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderThemed(
    <ConfirmDialog
      visible
      title="Clear history?"
      message="This is permanent."
      confirmLabel="Clear"
      {...handlers}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test('pressing the action of a toast runs it and hides the toast', async () => {
  const onPress = jest.fn();
  renderThemed(<Text>Screen content</Text>);
  act(() => showToast('Schedule deleted', { action: { label: 'Undo', onPress } }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Schedule deleted')).not.toBeOnTheScreen();
});
