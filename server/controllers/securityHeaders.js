import helmet from 'helmet';

// Photos are read from the device's own storage, at blob: and data: addresses.
const ON_THE_DEVICE = ["'self'", 'blob:', 'data:'];

export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // SQLite is WebAssembly, in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // React Native for Web writes its styles at run time, and a report carries its own.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ON_THE_DEVICE,
        connectSrc: ON_THE_DEVICE,
        // It would break the app on plain http://localhost, and no address of ours is absolute.
        upgradeInsecureRequests: null,
      },
    },
  });
