import { createServices } from '@toeboard/mobile/services/createServices.js';
import { startApp } from '@toeboard/mobile/startApp.js';
import { createLocalBilling } from './localBilling.js';

startApp({ ...createServices(), createBilling: createLocalBilling });
