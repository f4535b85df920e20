import { device } from './device';

function write(change: () => void) {
  if (device.writesLeft-- <= 0) throw new Error('database or disk is full');
  change();
}

export const asyncStorage = {
  getAllKeys: async () => [...device.storage.keys()],
  async getItem(key: string) {
    device.reads++;
    return device.storage.get(key) ?? null;
  },
  setItem: async (key: string, value: string) => write(() => device.storage.set(key, value)),
  removeItem: async (key: string) => write(() => device.storage.delete(key)),
  multiRemove: async (keys: string[]) => write(() => keys.forEach((key) => device.storage.delete(key))),
};

export const secureStore = {
  getItemAsync: async (name: string) => device.secrets.get(name) ?? null,
  setItemAsync: async (name: string, value: string) => void device.secrets.set(name, value),
};
