import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { createContainer } from '@/container';

import { createPreviewServices } from './stand-ins/preview-services';

const { services, device } = createPreviewServices(window.wagalongOptions);
const container = createContainer(services);

device.defineLocationTask(container.wag.handleBackgroundFix);
window.wagalongDevice = device;

function PreviewApp(): ReactNode {
  return <AppRoot container={container} />;
}

registerRootComponent(PreviewApp);
