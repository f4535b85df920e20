/** The usual extension of an image type: `image/jpeg` gives `jpg`, and `image/heic` gives `heic`. */
export function fileExtension(mimeType: string): string {
  const subtype = /^image\/(?:x-)?(?:\w+-)?(\w+)/.exec(mimeType)?.[1] ?? 'jpeg';
  return subtype === 'jpeg' ? 'jpg' : subtype;
}
