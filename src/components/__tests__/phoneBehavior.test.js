import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, KeyboardAvoidingView, Modal } from 'react-native';
import { renderScreen, SAFE_AREA_METRICS } from '../../../tests/screens/renderScreen';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

function renderElement(element) {
  return renderScreen(function TestScreen() {
    return element;
  });
}

afterEach(() => jest.restoreAllMocks());

test('a screen starts below the status bar', async () => {
  await renderElement(<Screen title="Codes" />);

  const [container] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');

  expect(container).toHaveStyle({ paddingTop: SAFE_AREA_METRICS.insets.top });
});

test("a screen's footer moves with the keyboard", async () => {
  await renderElement(<Screen title="Codes" footer={<Button label="Pay" />} />);

  const container = screen.UNSAFE_getByType(KeyboardAvoidingView);

  expect(container.props.behavior).toBe('padding');
  expect(container.findAllByType(Button)).toHaveLength(1);
});

test('a sheet ends above the home indicator', async () => {
  await renderElement(<Sheet title="New code" />);

  const [panel] = screen.UNSAFE_getByType(Animated.View).findAllByType('View');

  expect(panel).toHaveStyle({ paddingBottom: SAFE_AREA_METRICS.insets.bottom });
});

test("Android's back button closes a sheet", async () => {
  const onClose = jest.fn();
  await renderElement(<Sheet title="New code" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalled();
});

test('a sheet does not slide when the system reduces motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const timing = jest.spyOn(Animated, 'timing');

  await renderElement(<Sheet title="New code" />);

  expect(timing.mock.lastCall[1].duration).toBe(0);
});

test("text follows the system's size up to 200%", async () => {
  await renderElement(<Text>Amaka</Text>);

  expect(screen.getByText('Amaka')).toHaveProp('maxFontSizeMultiplier', 2);
});

test.each([
  ['button', <Button key="button" isCompact label="Control" />],
  ['radio', <Chip key="chip" label="Control" />],
  ['tab', <SegmentedControl key="tabs" options={[{ value: 1, label: 'Control' }]} />],
])('a %s is at least 44 points high and grows with its text', async (role, element) => {
  await renderElement(element);

  expect(screen.getByRole(role, { name: 'Control' })).toHaveStyle({ minHeight: 44 });
});

test('selecting a segment gives a haptic', async () => {
  const options = [{ value: 'rider', label: 'Rider' }];
  const { services } = await renderElement(
    <SegmentedControl options={options} onChange={jest.fn()} />,
  );

  fireEvent.press(screen.getByRole('tab', { name: 'Rider' }));

  expect(services.haptics.signalSelection).toHaveBeenCalled();
});
