// The photo library and the system picker, as their Swift and Kotlin sources behave.
import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { addToLibrary, device, type LibraryPhoto } from './device';
import { writeToCache } from './disk';

export const addressOf = ({ id }: LibraryPhoto) =>
  Platform.OS === 'ios' ? `ph://${id}` : `content://media/external/images/media/${id}`;

const readable = () =>
  device.library.filter(
    ({ isShared }) => device.access === 'all' || (device.access === 'limited' && isShared),
  );

function permission(access: typeof device.access) {
  const granted = access === 'all' || access === 'limited';
  const refusal = access === 'none' ? 'denied' : 'undetermined';
  return { granted, status: granted ? 'granted' : refusal, accessPrivileges: granted ? access : 'none' };
}

class Asset {
  constructor(readonly id: string) {}

  static async create(uri: string) {
    return new Asset(addressOf(addToLibrary(JSON.parse(await new File(uri).text()))[0]));
  }

  async getShape() {
    const photo = readable().find((candidate) => addressOf(candidate) === this.id);
    if (!photo || (photo.isTrashed && Platform.OS === 'ios')) throw new Error(`Asset not found: ${this.id}`);
    return photo;
  }

  async getUri() {
    const photo = await this.getShape();
    const file = new File(Paths.bundle, photo.isTrashed ? `.trashed-1800000000-${photo.name}` : photo.name);
    file.write(JSON.stringify(photo));
    return file.uri;
  }
}

class Query {
  rows = readable().map((photo) => ({
    ...photo,
    id: addressOf(photo),
    filename: photo.name,
    mediaType: 'image',
    creationTime: Date.parse(photo.exifTime?.replace(/:(\d\d):(\d\d) /, '-$1-$2T') ?? ''),
  }));
  where = (test) => Object.assign(this, { rows: this.rows.filter(test) });
  eq = (field, value) => this.where((row) => row[field] === value);
  within = (field, values) => this.where((row) => values.includes(row[field]));
  gte = (field, value) => this.where((row) => row[field] >= value);
  lte = (field, value) => this.where((row) => row[field] <= value);
  limit = (count) => this.where((_row, index) => index < count);
  orderBy = () => this;
  exeForMetadata = async () => this.rows;
}

export const mediaLibrary = {
  Asset,
  Query,
  MediaType: { IMAGE: 'image' },
  AssetField: { MEDIA_TYPE: 'mediaType', WIDTH: 'width', HEIGHT: 'height', CREATION_TIME: 'creationTime' },
  getPermissionsAsync: async () => permission(device.access),
  requestPermissionsAsync: jest.fn(async (isAddOnly) => {
    if (!isAddOnly) device.access = device.answer;
    return permission(device.answer);
  }),
};

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  launchImageLibraryAsync: jest.fn(async () => {
    if (device.choice.length === 0) return { canceled: true, assets: null };
    const assets = device.choice.map((photo) => ({
      uri: writeToCache('ImagePicker', photo.name.split('.')[1], JSON.stringify(photo)),
      assetId: device.pickerHides.includes('id') ? null : photo.id,
      fileName: device.pickerHides.includes('name') ? `${photo.id}.jpg` : photo.name,
      width: photo.width,
      height: photo.height,
      mimeType: photo.mimeType,
      exif: { DateTimeOriginal: photo.exifTime },
    }));
    return { canceled: false, assets };
  }),
};
