import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/types';

import { Providers } from './Providers';

// The root layout hides it, once there is a screen to show.
void preventAutoHideAsync();

const routes = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
