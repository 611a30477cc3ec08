import { createServices } from './services/createServices.js';
import { startWithOfflineCopy } from './services/offlineCopy';
import { startApp } from './startApp.js';

const services = createServices();
startWithOfflineCopy(() => startApp(services)).catch(services.log);
