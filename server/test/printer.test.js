import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, it } from 'node:test';
import { range } from 'es-toolkit';
import { findChromium } from '../services/findChromium.js';
import { createLog } from '../services/log.js';
import { createPrinter } from '../services/printer.js';
import { readPdf } from './support/documents.js';

const printer = createPrinter({
  executablePath: findChromium(process.env.CHROMIUM_PATH),
  log: createLog('silent'),
});
after(() => printer.close());

const printed = async (html) => (await readPdf(await printer.print(html))).text;

it('runs no script and loads nothing from outside', async (t) => {
  const requests = [];
  const outside = createServer((req, res) => res.end(String(requests.push(req.url))));
  await once(outside.listen(0, '127.0.0.1'), 'listening');
  t.after(() => outside.close());

  const image = `<img alt="" src="http://127.0.0.1:${outside.address().port}/photo">`;
  assert.equal(await printed(`Quiet${image}<script>document.write('Script')</script>`), 'Quiet');
  assert.deepEqual(requests, []);
});

it('prints three at a time, and gives each caller its own document', async (t) => {
  const browser = await printer.warmUp();
  const open = browser.createBrowserContext.bind(browser);
  let mostAtOnce = 0;
  t.mock.method(browser, 'createBrowserContext', async (options) => {
    const context = await open(options);
    mostAtOnce = Math.max(mostAtOnce, browser.browserContexts().filter(({ id }) => id).length);
    return context;
  });

  const texts = range(6).map((n) => `Report ${n}`);
  assert.deepEqual(await Promise.all(texts.map(printed)), texts);
  assert.equal(mostAtOnce, 3);
});

it('replaces a Chromium that dies, and finishes the print that was under way', async () => {
  const browser = await printer.warmUp();

  const underway = printed('Survivor');
  browser.process().kill('SIGKILL');
  assert.equal(await underway, 'Survivor');
  assert.notEqual(await printer.warmUp(), browser);
});
