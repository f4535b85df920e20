import { expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { phoneServices } from '@/services/phone';

import { compare, launchApp, renderWithServices, until } from '../../test/phone/app';
import { useThumbnail } from './usePhotoSource';

async function showWinnerThumbnail() {
  const [photo] = (await compare(await launchApp())).photos;
  const thumbnail = renderWithServices(() => useThumbnail(photo));
  await until(() => expect(thumbnail.current).toContain(photo.thumbPath));
  return { photo, uri: thumbnail.current };
}

test('a thumbnail that was shown before has its URI in the first render', async () => {
  const { photo, uri } = await showWinnerThumbnail();

  const firstRenderUri = renderWithServices(() => useThumbnail(photo)).current;
  await act(async () => {});

  expect(firstRenderUri).toBe(uri);
});

test('a thumbnail whose file was deleted after it was shown becomes null', async () => {
  const { photo } = await showWinnerThumbnail();
  await phoneServices.files.remove(photo.thumbPath);

  const thumbnail = renderWithServices(() => useThumbnail(photo));

  await until(() => expect(thumbnail.current).toBeNull());
});
