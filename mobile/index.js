import { createServices } from './services/createServices.js';
import { startApp } from './startApp.js';

startApp(createServices());
