import { withTimeout } from 'es-toolkit';
import pLimit from 'p-limit';

const PRINTS_AT_ONCE = 3;
const PRINT_TIMEOUT_MS = 180_000;
const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Each print's window would start one more renderer, for an address bar that nobody sees.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
];
// Chromium refuses to start as root with its sandbox on.
const SANDBOX = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
const PDF_OPTIONS = { preferCSSPageSize: true, printBackground: true, tagged: true, outline: true };

// No such host can exist. The document and its files are answered from memory.
const DOCUMENT_URL = 'https://document.invalid/';

async function printIn(context, html, files) {
  const replies = new Map([
    [DOCUMENT_URL, { body: html, contentType: 'text/html; charset=utf-8' }],
    ...[...files].map(([name, { bytes }]) => [DOCUMENT_URL + name, { body: bytes }]),
  ]);
  const page = await context.newPage();
  page.setDefaultTimeout(0);
  page.on('request', (request) => {
    const reply = replies.get(request.url());
    return reply ? request.respond(reply) : request.abort();
  });
  await Promise.all([page.setJavaScriptEnabled(false), page.setRequestInterception(true)]);
  await page.goto(DOCUMENT_URL);
  return Buffer.from(await page.pdf(PDF_OPTIONS));
}

/** Prints HTML with one Chromium that stays running, and starts another if that one dies. */
export function createPrinter({ executablePath, log }) {
  const limit = pLimit(PRINTS_AT_ONCE);
  let running = null;

  async function launch() {
    // Commands that never print are spared the time that this takes to load.
    const puppeteer = await import('puppeteer-core');
    // The server finishes its prints on a signal, and closes the browser itself.
    const signals = { handleSIGINT: false, handleSIGTERM: false, handleSIGHUP: false };
    // Over a pipe Chromium opens no port, and ends by itself if this process is killed.
    const args = [...QUIET, ...SANDBOX];
    const browser = await puppeteer.launch({ executablePath, args, pipe: true, ...signals });
    return browser.once('disconnected', () => (running = null));
  }

  const warmUp = () =>
    (running ??= launch().catch((error) => {
      running = null;
      throw error;
    }));

  async function printOnce(html, files) {
    const browser = await warmUp();
    const context = await browser.createBrowserContext();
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
