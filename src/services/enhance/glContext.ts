import { GLView } from 'expo-gl';
import { AppState } from 'react-native';

import { onForeground } from '@/utils/onForeground';

import type { Gl } from './gpu';

/** iOS terminates an app that calls OpenGL in the background, and expo-gl blocks while the app is inactive. */
export async function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background' && AppState.currentState !== 'inactive') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = onForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Runs `task` with a headless GL context, then destroys the context and its resources. */
export async function runWithGlContext<T>(task: (gl: Gl) => Promise<T>): Promise<T> {
  await waitForForeground();
  const gl = await GLView.createContextAsync();
  try {
    return await task(gl);
  } finally {
    await waitForForeground();
    await GLView.destroyContextAsync(gl);
  }
}
