import { Asset } from 'expo-asset';
import mapPage from '../../assets/map/map.html';

/** Shows the real map page in a frame, since a browser has no native web view. */
export function FakeMapPageView({ fragment }) {
  return (
    <iframe
      key={fragment}
      title="Map"
      tabIndex={-1}
      src={`${Asset.fromModule(mapPage).uri}#${fragment}`}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
