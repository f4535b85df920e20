import { createStore, get, set } from 'idb-keyval';

import { THUMBNAIL_COPY } from '@/services/copies';
import type { DeviceServices } from '@/services/types';
import { fileExtension } from '@/utils/fileExtension';

import { useIsPanelOpen } from '../panel/useIsPanelOpen';
import { announce } from './announce';
import { files } from './files';
import { gallery } from './gallery';
import { browserGpu } from './gpu';
import { imaging } from './imaging';

const secrets = createStore('winnow-secrets', 'secrets');

async function download(href: string, mimeType: string) {
  Object.assign(document.createElement('a'), { href, download: `winnow.${fileExtension(mimeType)}` }).click();
}

export const browserServices: DeviceServices = {
  gallery,
  files,
  imaging,
  gpu: browserGpu,
  secrets: {
    get: async (name) => (await get<string>(name, secrets)) ?? null,
    set: (name, value) => set(name, value, secrets),
  },
  faces: { inputSpec: THUMBNAIL_COPY, detect: async () => ({ status: 'unavailable' }) },
  sharing: {
    share: download,
    shareAndDiscard: (uri) => download(uri, 'image/jpeg').finally(() => files.discard(uri)),
  },
  system: {
    async setDirection(direction) {
      document.documentElement.dir = direction;
    },
    setAppearance(appearance) {
      document.body.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    announce,
    openSettings: async () => useIsPanelOpen.setState(true),
  },
};
