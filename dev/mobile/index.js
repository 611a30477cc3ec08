import { createServices } from '@toeboard/mobile/services/createServices.js';
import { startApp } from '@toeboard/mobile/startApp.js';

startApp(createServices());
