import type { ImagePickerAsset } from 'expo-image-picker';
import { Asset, AssetField, MediaType, Query } from 'expo-media-library';
import { Platform } from 'react-native';

/** The picker gives bare ids, and the media library takes addresses. */
const ID_PREFIX = Platform.OS === 'ios' ? 'ph://' : 'content://media/external/images/media/';
/** EXIF times have no zone, and two zones can be this far apart. */
const ZONE_SPREAD_MS = 26 * 3_600_000;
/** Bounds the search for a photo that has no capture time. */
const MOST_CANDIDATES = 2000;

/** Android 11 and later keep a deleted photo's MediaStore row for 30 days, and add this prefix to its file name. */
const TRASHED_FILE_PREFIX = '.trashed-';

/** The media library throws the same error for a deleted asset and for a missing permission. */
export async function isAssetReadable(assetId: string): Promise<boolean> {
  const asset = new Asset(assetId);
  try {
    if (Platform.OS === 'android') return !(await asset.getUri()).includes(`/${TRASHED_FILE_PREFIX}`);
    // On iOS `getUri` would download the asset from iCloud.
    await asset.getShape();
    return true;
  } catch {
    return false;
  }
}

async function findByDescription({ fileName, width, height }: ImagePickerAsset, takenAt: string | null) {
  if (!fileName) return null;
  let query = new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    // The library files a turned photo under the size that it has before turning.
    .within(AssetField.WIDTH, [width, height])
    .within(AssetField.HEIGHT, [width, height]);
  if (takenAt !== null) {
    query = query
      .gte(AssetField.CREATION_TIME, Date.parse(takenAt) - ZONE_SPREAD_MS)
      .lte(AssetField.CREATION_TIME, Date.parse(takenAt) + ZONE_SPREAD_MS);
  }
  const candidates = await query
    .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
    .limit(MOST_CANDIDATES)
    .exeForMetadata();

  // Android's photo picker hides the real name, and calls the file after its id instead.
  const idInName = ID_PREFIX + fileName.split('.')[0];
  const matches = candidates.filter(({ id, filename }) => filename === fileName || id === idInName);
  return matches.length === 1 ? matches[0].id : null;
}

/** The gallery item that a picked photo came from, if Winnow is sure of it and can read it. */
export async function resolveAssetId(
  picked: ImagePickerAsset,
  takenAt: string | null,
): Promise<string | null> {
  if (!picked.assetId) return findByDescription(picked, takenAt);
  const assetId = ID_PREFIX + picked.assetId;
  return (await isAssetReadable(assetId)) ? assetId : null;
}
