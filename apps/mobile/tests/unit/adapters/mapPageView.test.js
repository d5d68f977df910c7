import { act, render, screen } from '@testing-library/react-native';
import { useAssets } from 'expo-asset';
import { MapPageView } from '../../../src/adapters/MapPageView.js';

jest.mock('expo-asset', () => ({ useAssets: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(() => useAssets.mockReturnValue([[{ localUri: 'file:///cache/map.html' }]]));

test('loads the local file with the fragment, and allows no other origin', () => {
  render(<MapPageView fragment="lat=1&lng=2" />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///cache/map.html#lat=1&lng=2' },
    originWhitelist: ['file://*'],
    allowFileAccess: true,
    allowingReadAccessToURL: 'file:///cache/map.html',
  });
});

test('renders nothing until the asset is on disk', () => {
  useAssets.mockReturnValue([undefined]);

  render(<MapPageView fragment="lat=1&lng=2" />);

  expect(screen.toJSON()).toBeNull();
});

test('replaces a web view whose process has ended', () => {
  render(<MapPageView fragment="lat=1&lng=2" />);
  const firstWebView = screen.root;

  act(() => firstWebView.props.onContentProcessDidTerminate());

  expect(screen.root === firstWebView).toBe(false);
});
