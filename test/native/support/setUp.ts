import { configure } from '@testing-library/react-native';
// Installs the mocks that the router needs.
import 'expo-router/testing-library';
import { NativeModules } from 'react-native';

// The makers' own stand-ins for their native parts.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => {
  const keyboardController = jest.requireActual('react-native-keyboard-controller/jest');
  keyboardController.KeyboardAwareScrollView.prototype.assureFocusedInputVisible = jest.fn();
  return {
    ...keyboardController,
    useKeyboardState: jest.requireActual('./keyboard').useKeyboardState,
  };
});

// Nothing has a size under Jest, and a list draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasureStub = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasureStub(844),
    measureFirstChildLayout: createMeasureStub(844),
    measureItemLayout: createMeasureStub(100),
  };
});
jest.mock('expo-notifications', () => jest.requireActual('./fakeNotifications'));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

// The date picker's Android modules must be registered before it is imported.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// The browser tests run these against the emulators.
jest.mock('@/services/firebase/database', () => jest.requireActual('./fakeDatabase'));
jest.mock('@/services/firebase/firestoreRequests', () => ({}));
jest.mock('@/services/firebase/identity', () => jest.requireActual('./fakeIdentity'));
jest.mock('@/services/firebase/callServer', () => ({ callServer: jest.fn() }));
jest.mock('@/services/account/passwords', () => ({ reauthenticateUser: jest.fn() }));

configure({ asyncUtilTimeout: 5000 });
