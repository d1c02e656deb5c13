import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Snackbar } from 'react-native-paper';
import { BottomToolbar } from '../../src/components/layout/BottomToolbar';
import { confirm, notify } from '../../src/hooks/feedback';
import { buildDocumentRecords } from '../fixtures/documents';
import { buildApplication } from '../support/applications';
import { KEYBOARD_HEIGHT, setKeyboardVisible } from './support/keyboard';
import { openApp, setAirplaneMode, advanceTime } from './support/openApp';
import { pressButton } from './support/userActions';

const WINDOW = { width: 375, height: 667, scale: 2, fontScale: 1 };
const records = buildApplication('northwind');
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

/** Opens the discard confirmation on top of the note dialog. */
async function openStackedDialogs() {
  await openApp('/applications/northwind', { records });
  await pressButton('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ask about the team');
  await pressButton('Cancel');
}

beforeAll(() => Dimensions.set({ window: WINDOW, screen: WINDOW }));

afterEach(async () => {
  await setKeyboardVisible(false);
  jest.mocked(View.prototype.measureInWindow).mockReset();
  jest.clearAllMocks();
});

describe('overlays', () => {
  test('a menu hides the screen from screen readers', async () => {
    await openApp('/applications', { records });
    await pressButton(/^Sort/);
    expect(screen.queryByRole('button', { name: 'Add application' })).toBeNull();
  });

  test('a menu exposes its selected item to screen readers', async () => {
    await openApp('/applications', { records });
    await pressButton(/^Sort/);
    expect(screen.getAllByRole('menuitem', { selected: true })).toHaveLength(1);
  });

  test('a dialog moves the screen reader to its title', async () => {
    await openApp('/applications');

    await act(async () => void confirm({ title: 'Discard?', message: '', confirmLabel: 'Yes' }));
    await advanceTime();

    const [view, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
    expect([view.props.children.props.children, eventType]).toEqual(['Discard?', 'focus']);
  });

  test('a dialog hides the dialog under it from screen readers', async () => {
    await openStackedDialogs();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  testOnAndroid('Back closes the topmost dialog after the lower one re-renders', async () => {
    await openStackedDialogs();
    await setAirplaneMode(true);

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ask about the team');
  });

  test('a confirmation dismisses the keyboard', async () => {
    await openApp('/applications/new');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await act(async () => void confirm({ title: 'Discard?', message: '', confirmLabel: 'Yes' }));

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('keyboard', () => {
  const getScroller = () => screen.UNSAFE_getByType(ScrollView);

  test('the caret is kept above the Save bar', async () => {
    const saveBarHeight = 68;
    await openApp('/applications/new');
    const initialOffset = getScroller().props.bottomOffset;
    jest
      .mocked(View.prototype.measureInWindow)
      .mockImplementation((onSuccess) => onSuccess(0, 0, WINDOW.width, WINDOW.height));
    const currentTarget = {
      measureInWindow: (onSuccess) =>
        onSuccess(0, 84, WINDOW.width, WINDOW.height - 84 - saveBarHeight),
    };

    fireEvent(getScroller(), 'layout', { currentTarget });

    expect(getScroller().props.bottomOffset).toBe(initialOffset + saveBarHeight);
  });

  test('a form gains no blank space under it while the keyboard is open', async () => {
    await openApp('/applications/new');
    await setKeyboardVisible(true);
    expect(getScroller().props.extraKeyboardSpace).toBe(-KEYBOARD_HEIGHT);
  });

  test('a focused field is scrolled into view when it gets an error', async () => {
    await openApp('/applications/new');
    await pressButton(/Type the details/);
    fireEvent(screen.getByLabelText('Job title'), 'focus');
    await pressButton('Save');
    expect(ScrollView.prototype.assureFocusedInputVisible).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['tab', 'Evidence'],
    ['button', 'Add application'],
  ])('the %s "%s" is hidden only while the keyboard is open', async (role, name) => {
    await openApp('/applications', { records });
    await setKeyboardVisible(true);
    expect(screen.queryByRole(role, { name })).toBeNull();
    await setKeyboardVisible(false);
    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
  });
});

test('the toast is positioned above the Add button', async () => {
  const tabBarHeight = 68;
  const addButtonTop = tabBarHeight + 72;
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation((onSuccess) => onSuccess(0, 0, 1, WINDOW.height - tabBarHeight));
  await openApp('/applications', { records });

  await act(async () => notify('Application added.'));

  const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  expect(bottom).toBe(addButtonTop);
});

test('the toast is positioned above the editor’s toolbar', async () => {
  const toolbarHeight = 45;
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation((onSuccess) => onSuccess(0, 0, 1, WINDOW.height));
  await openApp('/cvs/cv', { records: buildDocumentRecords() });
  const toolbar = screen.UNSAFE_getByType(BottomToolbar).findByType(View);
  fireEvent(toolbar, 'layout', { nativeEvent: { layout: { height: toolbarHeight } } });

  await act(async () => notify('Section deleted.'));

  const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  expect(bottom).toBe(toolbarHeight);
});

test('a field error is announced to screen readers', async () => {
  await openApp('/applications/new');
  await pressButton('Save');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/title/i),
    { queue: true },
  );
});

test('the network state is refreshed when the app returns to the foreground', async () => {
  await openApp('/applications');
  for (const [, onChange] of jest.mocked(AppState.addEventListener).mock.calls) onChange('active');
  expect(NetInfo.refresh).toHaveBeenCalled();
});

testOnAndroid('Back returns to the previous step of the first CV', async () => {
  await openApp('/cvs/first');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Nia Corbell');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await screen.findByText('Step 2 of 4');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Nia Corbell');
});
