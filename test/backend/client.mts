type FieldValue = string | Uint8Array | undefined;

/** Bytes become a JPEG file, a list repeats its field, and `undefined` leaves it out. */
export function formOf(fields: Record<string, FieldValue | FieldValue[]>): FormData {
  const form = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      if (typeof value === 'string') form.append(name, value);
      else if (value) form.append(name, new Blob([Buffer.from(value)], { type: 'image/jpeg' }), 'photo.jpg');
    }
  }
  return form;
}

/** Talks to one server as the app does. */
export function clientOf(url: string) {
  const post = (path: string, body: RequestInit['body'], init?: RequestInit) =>
    fetch(url + path, { method: 'POST', body, ...init });
  return {
    url,
    post,
    health: () => fetch(`${url}/health`),
    compare: (photos: Uint8Array[], fields?: Parameters<typeof formOf>[0], init?: RequestInit) =>
      post('/compare', formOf({ photos, purpose: 'social', language: 'en', ...fields }), init),
    enhance: (photo: Uint8Array) => post('/enhance', formOf({ photo })),
  };
}
