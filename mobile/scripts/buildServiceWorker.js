import path from 'node:path';
import { generateSW } from 'workbox-build';

const BUILD = process.argv[2];

const { warnings } = await generateSW({
  globDirectory: BUILD,
  globPatterns: ['**/*'],
  // Expo keeps the fonts and SQLite under assets/…/node_modules, which the default would leave out.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  swDest: path.join(BUILD, 'service-worker.js'),
  navigateFallback: '/index.html',
  // The server's own pages and files.
  navigateFallbackDenylist: [/^\/(api|fix)\//],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

if (warnings.length > 0)
  throw new Error(`The app would not start offline:\n${warnings.join('\n')}`);
