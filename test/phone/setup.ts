// Runs before each Jest file of the app. The app's own phone services run for real, on these native sides.
import { afterEach, beforeEach, jest } from '@jest/globals';

import { resetDevice } from './device';
import { PhoneFormData, PhoneRequest } from './network';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./storage').asyncStorage);
jest.mock('expo-secure-store', () => jest.requireActual('./storage').secureStore);
jest.mock('expo-media-library', () => jest.requireActual('./library').mediaLibrary);
jest.mock('expo-image-picker', () => jest.requireActual('./library').imagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./manipulator').imageManipulator);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./network').netInfo);
jest.mock('@react-native-ml-kit/face-detection', () => ({ detect: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

Object.assign(globalThis, { FormData: PhoneFormData, XMLHttpRequest: PhoneRequest });

beforeEach(resetDevice);
afterEach(() => {
  jest.useRealTimers();
});
