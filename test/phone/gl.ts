// Mocks expo-gl with the constraints of its native sources. The browser tests cover the rendering itself.
import { File } from 'expo-file-system';
import { AppState, PixelRatio, Platform } from 'react-native';

import { writeToCache } from './disk';

const GL_INVALID_VALUE = 0x501;

export const createGlState = () => ({
  maxTextureSize: 16384,
  error: 'NO_ERROR' as string | number,
  contextCount: 0,
  isDiskFull: false,
});
export const glState = createGlState();

const methods = {
  getError: () => glState.error,
  getParameter: () => glState.maxTextureSize,
  checkFramebufferStatus: () => 'FRAMEBUFFER_COMPLETE',
  texStorage2D(_target, _levels, _format, width, height) {
    if (Math.max(width, height) > glState.maxTextureSize) glState.error = GL_INVALID_VALUE;
  },
  texImage2D(...args) {
    const isImageOverload = args.length === 6;
    const { localUri } = args.at(-1);
    if (isImageOverload && !(localUri?.startsWith('file://') && new File(localUri).exists)) {
      throw new Error(`texImage2D needs an existing file:// localUri, got ${localUri}.`);
    }
  },
};

/** A constant evaluates to its own name, and a method that is not in `methods` succeeds. */
const context = new Proxy(methods, {
  get(target, name: string) {
    if (name === 'then') return undefined;
    if (AppState.currentState === 'background') throw new Error(`gl.${name} was used in the background.`);
    return target[name] ?? (name === name.toUpperCase() ? name : () => ({ id: 1 }));
  },
});

export const expoGl = {
  GLView: {
    async createContextAsync() {
      glState.contextCount++;
      return context;
    },
    destroyContextAsync: async () => glState.contextCount--,
    async takeSnapshotAsync(_context, { framebuffer, rect, format, compress }) {
      if (!framebuffer?.id) throw new Error('A headless context needs options.framebuffer.');
      if (glState.isDiskFull) return { localUri: 'file:///mock/cache/GLView/unwritten.jpeg' };
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const [width, height] = [rect.width, rect.height].map((side) => Math.floor(side / scale) * scale);
      const image = { name: 'enhanced', width, height, quality: compress };
      return { localUri: writeToCache('GLView', format, JSON.stringify(image)) };
    },
  },
};
