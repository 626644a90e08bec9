import { screen, userEvent } from '@testing-library/react-native';
import { performAndroidHapticsAsync } from 'expo-haptics';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { renderThemed } from '../support/theme';

const SECURITY_OPTIONS = [
  { value: 'wpa2', label: 'WPA2' },
  { value: 'open', label: 'Open' },
];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each(['disabled', 'loading'])('a %s button ignores a press', async (propName) => {
  const onPress = jest.fn();
  renderThemed(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('pressing a switch reports the opposite value', async () => {
  const onValueChange = jest.fn();
  renderThemed(<Switch label="Timer" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Timer', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('pressing a switch gives haptic feedback', async () => {
  renderThemed(<Switch label="Timer" value onValueChange={jest.fn()} />);

  await userEvent.press(screen.getByRole('switch'));

  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
});

test('pressing a segment reports its value', async () => {
  const onChange = jest.fn();
  renderThemed(
    <SegmentedControl label="Security" options={SECURITY_OPTIONS} value="wpa2" onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Open', checked: false }));

  expect(onChange).toHaveBeenCalledWith('open');
});

test('pressing the selected segment reports no change', async () => {
  const onChange = jest.fn();
  renderThemed(
    <SegmentedControl label="Security" options={SECURITY_OPTIONS} value="wpa2" onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('radio', { checked: true }));

  expect(onChange).not.toHaveBeenCalled();
});

test('a text field shows its error instead of its hint', () => {
  renderThemed(<TextField label="Password" hint="8 to 63 characters" error="Use at least 8 characters." />);

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(screen.queryByText('8 to 63 characters')).not.toBeOnTheScreen();
});

test('a progress bar clamps a progress above 1', () => {
  renderThemed(<ProgressBar label="Data used" progress={1.2} />);

  expect(screen.getByLabelText('Data used')).toHaveAccessibilityValue({ now: 100 });
});

test('a live text sets the live region prop that Android reads', () => {
  renderThemed(<Text aria-live="polite">Starting</Text>);

  expect(screen.getByText('Starting')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('a text joins a number and its unit with a no-break space', () => {
  renderThemed(<Text>left of 30 min</Text>);

  expect(screen.getByText('left of 30 min').children).toEqual(['left of 30\u00A0min']);
});
