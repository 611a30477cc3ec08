import './services/intlPolyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import { App } from './App.js';
import { syncInBackground } from './sync/device.js';

/** @param {import('./services/createServices.js').Services} services */
export function startApp(services) {
  keepSplashScreen();
  services.background.install(() => syncInBackground(services));
  registerRootComponent(() => <App services={services} />);
}
