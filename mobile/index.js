import { createServices } from './services/createServices.js';
import { keepOfflineCopy } from './services/offlineCopy';
import { startApp } from './startApp.js';

const services = createServices();
startApp(services);
keepOfflineCopy().catch(services.log);
