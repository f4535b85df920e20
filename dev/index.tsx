import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Loaded on demand, since some of the phone's libraries throw when a browser imports them.
const Preview = lazy(() => (Platform.OS === 'web' ? import('./BrowserPreview') : import('./PhonePreview')));

registerRootComponent(() => <Preview />);
