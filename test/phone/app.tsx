// The app below its screens, on the stand-in phone.
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import FaceDetection from '@react-native-ml-kit/face-detection';
import { act, cleanupAsync, renderHook, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { useHistory } from '@/hooks/useHistory';
import { useLaunch } from '@/hooks/useLaunch';
import { usePremium } from '@/hooks/usePremium';
import { useQuota } from '@/hooks/useQuota';
import { useRun } from '@/hooks/useRun';
import { usePicking, useSelection } from '@/hooks/useSelection';
import { useShare } from '@/hooks/useShare';
import { showLanguage } from '@/i18n/instance';
import { ServicesContext } from '@/services/context';
import { phoneServices } from '@/services/phone';
import type { Services } from '@/services/types';
import { useEntitlementStore } from '@/store/entitlementStore';
import { tidyHistory, useHistoryStore } from '@/store/historyStore';
import { useRunStore } from '@/store/runStore';
import { useSelectionStore } from '@/store/selectionStore';
import { useSettingsStore } from '@/store/settingsStore';
import { useThumbnailStore } from '@/store/thumbnailStore';
import { useUsageStore } from '@/store/usageStore';

import { startFakeServer, type FakeServer } from '../fakeServer';
import { addToLibrary, device, type LibraryPhoto } from './device';
import { wipeDisk } from './disk';

export const OPEN_EYED_FACE = {
  frame: { left: 384, top: 288, width: 192, height: 288 },
  leftEyeOpenProbability: 0.9,
  rightEyeOpenProbability: 0.9,
};

export let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
  device.serverUrl = server.url;
  wipeDisk();
  showLanguage('en');
  jest.clearAllMocks();
  jest.mocked(FaceDetection.detect).mockResolvedValue([OPEN_EYED_FACE]);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  // Expo's in-memory file system hashes a file's name, where a phone hashes its content.
  Object.defineProperty(File.prototype, 'md5', { get: File.prototype.textSync, configurable: true });
});

afterEach(async () => {
  jest.useRealTimers();
  await settle();
  await server.close();
});

/** Waits for the background work on the history. */
export const settle = () => act(() => tidyHistory(phoneServices.files));

export const until = (check: () => void) => waitFor(check, { timeout: 10_000, interval: 5 });

export function renderWithServices<Result>(useResult: () => Result, services: Services = phoneServices) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(useResult, { wrapper }).result;
}

/** Resets every store to its initial state, without writing to `device.storage`. */
export function resetStores() {
  const { storage, writesLeft } = device;
  Object.assign(device, { storage: new Map(), writesLeft: Infinity });
  const stores = [
    useEntitlementStore,
    useHistoryStore,
    useRunStore,
    useSelectionStore,
    useSettingsStore,
    useThumbnailStore,
    useUsageStore,
  ];
  for (const store of stores) store.setState(store.getInitialState(), true);
  Object.assign(device, { storage, writesLeft });
}

/** Starts the app as a new process would: with what is stored, and nothing else. */
export async function launchApp(providers: Partial<Services> = {}) {
  await cleanupAsync();
  resetStores();
  const services = { ...phoneServices, ...providers };
  const app = renderWithServices(
    () => ({
      isReady: useLaunch(services),
      ...useRun(),
      ...usePicking(),
      ...useShare(),
      selection: useSelection(),
      history: useHistory(),
      quota: useQuota(),
      premium: usePremium(),
    }),
    services,
  );
  // Not `waitFor`, which would advance fake timers.
  await act(async () => {});
  expect(app.current.isReady).toBe(true);
  return app;
}
type App = Awaited<ReturnType<typeof launchApp>>;

export function pick(app: App, photos: LibraryPhoto[] = addToLibrary({}, {})) {
  device.choice = photos;
  return act(() => app.current.pick());
}

export async function runEnds(app: App) {
  await until(() => expect(app.current.run.status).not.toBe('pending'));
  await settle();
  return app.current.run;
}

/** Picks and compares. Returns the comparison, if the run ended with one. */
export async function compare(app: App, photos?: LibraryPhoto[]) {
  await pick(app, photos);
  act(() => void app.current.start('selfie'));
  const { comparisonId } = await runEnds(app);
  const { records, unsaved } = useHistoryStore.getState();
  return records[comparisonId] ?? unsaved?.comparison;
}

export const returnToApp = () =>
  act(async () => {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    const listening = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
    for (const [, listener] of listening) listener('active');
  });
