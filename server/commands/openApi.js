import { describeApi } from '../controllers/openApi.js';
import { ROUTES } from '../controllers/routes.js';

console.log(JSON.stringify(describeApi(ROUTES)));
