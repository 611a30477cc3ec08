import { WebView } from 'react-native-webview';
import { openLink } from '../../services/links';
import { layout } from '../../styles/layout.js';

function staysInside({ url }) {
  if (url.startsWith('https:')) openLink(url);
  return url === 'about:blank';
}

/** Shows an HTML document with its scripts off. Its links open outside the app. */
export function DocumentView({ title, html }) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      dataDetectorTypes={['none']}
      onShouldStartLoadWithRequest={staysInside}
      style={layout.fill}
    />
  );
}
