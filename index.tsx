import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { createContainer } from '@/container';
import { createDeviceServices } from '@/device/services';

// The root layout hides it once the fonts and the session have loaded.
void SplashScreen.preventAutoHideAsync();

const container = createContainer(createDeviceServices());

function PhoneApp(): ReactNode {
  return <AppRoot container={container} />;
}

registerRootComponent(PhoneApp);
