import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { createContainer } from '@/container';
import { defineLocationTask } from '@/device/location-task';
import { createDeviceServices } from '@/device/services';

// The root layout hides it once the fonts and the session have loaded.
void SplashScreen.preventAutoHideAsync();

const container = createContainer(createDeviceServices());

defineLocationTask(container.wag.handleBackgroundFix);

function PhoneApp(): ReactNode {
  return <AppRoot container={container} />;
}

registerRootComponent(PhoneApp);
