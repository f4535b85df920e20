const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;

/**
 * EXIF's `DateTimeOriginal` as an ISO time, or null where it is absent or blank. It is read in the phone's
 * time zone, so that it shows as the camera's clock did.
 */
export function captureTime(dateTimeOriginal: unknown): string | null {
  const match = EXIF_TIME.exec(String(dateTimeOriginal));
  if (!match) return null;
  const [, year, month, day, clock] = match;
  const time = new Date(`${year}-${month}-${day}T${clock}`);
  return Number.isNaN(time.getTime()) ? null : time.toISOString();
}
