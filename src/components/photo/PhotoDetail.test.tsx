import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ServicesContext } from '@/services/context';
import { phoneServices } from '@/services/phone';

import { compare, launchApp, until } from '../../../test/phone/app';
import { addToLibrary } from '../../../test/phone/device';
import { PhotoDetail } from './PhotoDetail';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-router', () => ({ router: { setParams: jest.fn() } }));

let photos;

/** The ranks of the originals that are mounted with `cachePolicy`. High-resolution layers use `none`. */
function getMountedRanks(cachePolicy) {
  const uris = screen
    .UNSAFE_getAllByType(Image)
    .filter(({ props }) => props.cachePolicy === cachePolicy)
    .map(({ props }) => props.source.uri);
  return photos.filter(({ assetUri }) => uris.includes(assetUri)).map(({ rank }) => rank);
}

const firePanGesture = (finalEvent) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('stage-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityX: 0, ...finalEvent },
    ]),
  );

beforeEach(async () => {
  const comparison = await compare(await launchApp(), addToLibrary({}, {}, {}, {}));
  photos = comparison.photos;
  render(
    <ServicesContext value={phoneServices}>
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <PhotoDetail comparison={comparison} photo={photos[3]} />
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  fireEvent(screen.getByLabelText('Photo ranked #4'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
  await until(() => expect(getMountedRanks('memory')).toContain(4));
});

test('loads only the originals of the photo, its neighbour and the winner', async () => {
  await until(() => expect(getMountedRanks('memory')).toEqual([1, 3, 4]));
});

test('loads the photo and the winner at high resolution only once zoomed', async () => {
  expect(getMountedRanks('none')).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  await until(() => expect(getMountedRanks('none')).toEqual([1, 4]));
});

test.each([
  ['a long drag', { translationX: 200 }],
  ['a short, fast fling', { translationX: 30, velocityX: 1500 }],
])('%s changes the rank', async (_description, finalEvent) => {
  await firePanGesture(finalEvent);
  expect(router.setParams).toHaveBeenCalledWith({ id: photos[2].id });
});

test.each([
  ['a short, slow drag', { translationX: 30 }],
  ['a drag that the system cancels', { translationX: 200, state: State.CANCELLED }],
  ['a drag past the last photo', { translationX: -200 }],
])('%s keeps the rank', async (_description, finalEvent) => {
  await firePanGesture(finalEvent);
  expect(router.setParams).not.toHaveBeenCalled();
});
