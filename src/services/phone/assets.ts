import type { ImagePickerAsset } from 'expo-image-picker';
import { Asset, AssetField, MediaType, Query } from 'expo-media-library';
import { Platform } from 'react-native';

/** The picker gives bare ids, and the media library takes addresses. */
const ID_PREFIX = Platform.OS === 'ios' ? 'ph://' : 'content://media/external/images/media/';
/** EXIF times have no zone, and two zones can be this far apart. */
const ZONE_SPREAD_MS = 26 * 3_600_000;
/** Bounds the search for a photo that has no capture time. */
const MOST_CANDIDATES = 2000;

/** The library raises the same error for a deleted asset and for one that Winnow may not read. */
export const canRead = (assetId: string): Promise<boolean> =>
  new Asset(assetId).getShape().then(
    () => true,
    () => false,
  );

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
  return (await canRead(assetId)) ? assetId : null;
}
