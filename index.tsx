import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { phoneServices } from '@/services/phone';

// A licence provider and an ad provider join these services: see docs/providers.md.
registerRootComponent(() => <App services={phoneServices} />);
