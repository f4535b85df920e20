import { MAX_PHOTOS } from '@winnow/contract';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import {
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { PickedPhoto } from '@/types';
import { captureTime } from '@/utils/captureTime';
import { logFailure } from '@/utils/logFailure';
import { onForeground } from '@/utils/onForeground';

import type { Gallery, GalleryAccess } from '../types';
import { isAssetReadable, resolveAssetId } from './assets';

/** From Android 11, an app adds to the gallery without a permission. */
const FREE_SAVING_API_LEVEL = 30;

const readPermission = () => getPermissionsAsync(false, ['photo']);

function accessOf({ granted, accessPrivileges }: PermissionResponse): GalleryAccess {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

async function mayAdd(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= FREE_SAVING_API_LEVEL) return true;
  return (await readPermission()).granted || (await requestPermissionsAsync(true, ['photo'])).granted;
}

async function toPickedPhoto(picked: ImagePickerAsset, hasReadAccess: boolean): Promise<PickedPhoto> {
  const takenAt = captureTime(picked.exif?.DateTimeOriginal);
  const assetId = hasReadAccess
    ? await resolveAssetId(picked, takenAt).catch(logFailure('Finding an asset'))
    : null;
  return {
    id: picked.assetId ?? new File(picked.uri).md5 ?? picked.uri,
    uri: picked.uri,
    assetId: assetId ?? null,
    fileName: picked.fileName ?? null,
    mimeType: picked.mimeType ?? 'image/jpeg',
    pixelCount: picked.width * picked.height,
    takenAt,
  };
}

export const gallery: Gallery = {
  async requestAccess() {
    const permission = await readPermission();
    if (permission.status !== 'undetermined') return accessOf(permission);
    return accessOf(await requestPermissionsAsync(false, ['photo']));
  },

  async pick() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      // Also on the free tier, where picking too many leads to an offer.
      selectionLimit: MAX_PHOTOS,
      exif: true,
      // Without these two, the picker hands over a recompressed copy.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    const { granted } = await readPermission();
    return Promise.all((assets ?? []).map((picked) => toPickedPhoto(picked, granted)));
  },

  async locate(assetId) {
    const access = accessOf(await readPermission());
    if (access !== 'denied' && (await isAssetReadable(assetId))) return { state: 'present', uri: assetId };
    return { state: access === 'granted' ? 'missing' : 'unknown' };
  },

  async save(uri) {
    if (!(await mayAdd())) return { status: 'denied' };
    return { status: 'saved', uri: (await Asset.create(uri)).id };
  },

  // Photos are deleted, and access is changed, while Winnow is in the background.
  subscribe: onForeground,
};
