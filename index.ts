import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/adapters/deviceServices';
import { startSync } from '@/services/sync/startSync';
import { createStores } from '@/stores/stores';

void SplashScreen.preventAutoHideAsync();

// This runs in a background launch too, where no component mounts.
const services = createDeviceServices();
const stores = createStores(services);
startSync(services, stores);

registerRootComponent(() => createElement(App, { services, stores }));
