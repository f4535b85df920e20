// expo-gl as its native sources behave, less the drawing itself, which the browser tests cover.
import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';

import { writeToCache } from './disk';

export const freshGraphics = () => ({
  textureLimit: 16384,
  error: 'NO_ERROR' as string | number,
  contextsHeld: 0,
});
export const graphics = freshGraphics();

const answers = {
  getError: () => graphics.error,
  getParameter: () => graphics.textureLimit,
  checkFramebufferStatus: () => 'FRAMEBUFFER_COMPLETE',
  texImage2D(...values) {
    const source = values.at(-1);
    if (
      values.length === 6 &&
      !(source.localUri?.startsWith('file://') && new File(source.localUri).exists)
    ) {
      throw new Error('expo-gl loads only local files.');
    }
  },
};

/** A constant is its own name, and any other call succeeds. */
const context = new Proxy(answers, {
  get(known, name: string) {
    if (name === 'then') return undefined;
    return known[name] ?? (name === name.toUpperCase() ? name : () => ({ id: 1 }));
  },
});

export const expoGl = {
  GLView: {
    async createContextAsync() {
      graphics.contextsHeld++;
      return context;
    },
    destroyContextAsync: async () => graphics.contextsHeld--,
    async takeSnapshotAsync(_context, { framebuffer, rect, format, compress }) {
      if (!framebuffer?.id) throw new Error('A context with no view needs a framebuffer.');
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const [width, height] = [rect.width, rect.height].map((side) => Math.floor(side / scale) * scale);
      const picture = { name: 'enhanced', width, height, quality: compress };
      return { localUri: writeToCache('GLView', format, JSON.stringify(picture)) };
    },
  },
};
