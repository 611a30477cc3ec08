import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { describeApi } from '../controllers/openApi.js';
import { ROUTES } from '../controllers/routes.js';

it('documents the routes as they are; `npm run openapi` writes the file again', async () => {
  const documented = await readFile(new URL('../../docs/openapi.json', import.meta.url));
  assert.deepEqual(JSON.parse(documented), JSON.parse(JSON.stringify(describeApi(ROUTES))));
});
