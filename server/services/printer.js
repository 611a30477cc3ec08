import { withTimeout } from 'es-toolkit';
import pLimit from 'p-limit';

const PRINTS_AT_ONCE = 3;
const PRINT_TIMEOUT_MS = 180_000;
const QUIET = ['--disable-background-networking', '--disable-component-update', '--disable-sync'];

// No such host can exist. The document and its files are answered from memory.
const DOCUMENT_URL = 'https://document.invalid/';

async function printIn(context, html, files) {
  const replies = new Map([
    [DOCUMENT_URL, { body: html, contentType: 'text/html; charset=utf-8' }],
    ...[...files].map(([name, { bytes }]) => [DOCUMENT_URL + name, { body: bytes }]),
  ]);
  await context.route('**', (route) => {
    const reply = replies.get(route.request().url());
    return reply ? route.fulfill(reply) : route.abort();
  });
  const page = await context.newPage();
  await page.goto(DOCUMENT_URL, { timeout: 0 });
  return page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true, outline: true });
}

/** Prints HTML with one Chromium that stays running, and starts another if that one dies. */
export function createPrinter({ executablePath, log }) {
  const limit = pLimit(PRINTS_AT_ONCE);
  let running = null;

  async function launch() {
    // Playwright takes half a second to load, which commands that never print are spared.
    const { chromium } = await import('playwright-core');
    // The server finishes its prints on a signal, and closes the browser itself.
    const signals = { handleSIGINT: false, handleSIGTERM: false, handleSIGHUP: false };
    const browser = await chromium.launch({ executablePath, args: QUIET, ...signals });
    return browser.once('disconnected', () => (running = null));
  }

  const warmUp = () =>
    (running ??= launch().catch((error) => {
      running = null;
      throw error;
    }));

  async function printOnce(html, files) {
    const browser = await warmUp();
    const context = await browser.newContext({ javaScriptEnabled: false });
    try {
      return await withTimeout(() => printIn(context, html, files), PRINT_TIMEOUT_MS);
    } finally {
      await context.close();
    }
  }

  return {
    /** Starts Chromium, so that the first report does not wait for it, and gives the browser. */
    warmUp,

    /**
     * @param {string} html Its scripts do not run, and it can load nothing but `files`.
     * @param {Map<string, { bytes: Buffer }>} files By the relative address that `html` uses.
     * @returns {Promise<Buffer>} A tagged PDF with an outline.
     */
    print: (html, files = new Map()) =>
      limit(() =>
        printOnce(html, files).catch((error) => {
          log.warn({ err: error }, 'Printing failed, so it is tried once more');
          return printOnce(html, files);
        }),
      ),

    close: async () => (await running)?.close(),
  };
}
