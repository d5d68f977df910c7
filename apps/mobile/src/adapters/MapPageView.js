import { useAssets } from 'expo-asset';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import mapPage from '../../assets/map/map.html';

/** Shows the bundled map page from the phone's own storage. `fragment` is the page's only input. */
export function MapPageView({ fragment }) {
  const [assets] = useAssets([mapPage]);
  const [restartCount, setRestartCount] = useState(0);
  const pageUri = assets?.[0].localUri;
  if (!pageUri) return null;

  // The system ends a web view's process under memory pressure, which leaves the view blank.
  const restartWebView = () => setRestartCount(count => count + 1);
  return (
    <WebView
      // Changing only the fragment would not reload the page.
      key={`${fragment}/${restartCount}`}
      source={{ uri: `${pageUri}#${fragment}` }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={pageUri}
      scrollEnabled={false}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
