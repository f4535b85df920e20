import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { phoneGpu } from '../enhance/phoneGpu';
import type { DeviceServices } from '../types';
import { faces } from './faces';
import { files } from './files';
import { gallery } from './gallery';
import { imaging } from './imaging';
import { sharing } from './sharing';
import { system } from './system';

export const phoneServices: DeviceServices = {
  gallery,
  files,
  imaging,
  gpu: phoneGpu,
  secrets: { get: getItemAsync, set: setItemAsync },
  faces,
  sharing,
  system,
};
