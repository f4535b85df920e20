export const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

const addresses = new Map<string, string>();

/** One address for a stored blob, for as long as the page lives. Addresses die on reload, so none is stored. */
export function addressOf(key: string, blob: Blob): string {
  const address = addresses.get(key) ?? URL.createObjectURL(blob);
  addresses.set(key, address);
  return address;
}

export function forgetAddress(key: string): void {
  const address = addresses.get(key);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(key);
}
