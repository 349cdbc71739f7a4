import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/types';

const routeContext = require.context('./app');

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
