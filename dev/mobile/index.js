import { App } from '@toeboard/mobile/App.js';
import { registerRootComponent } from 'expo';

registerRootComponent(App);
