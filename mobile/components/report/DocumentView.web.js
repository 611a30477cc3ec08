// No scripts. It keeps the app's origin because photos are at the app's own blob: addresses.
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function DocumentView({ title, html }) {
  // A frame that changed its document would add a step to the browser's history.
  return <iframe key={html} title={title} srcDoc={html} sandbox={SANDBOX} style={FILL} />;
}
