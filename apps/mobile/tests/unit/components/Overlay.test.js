import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../../src/components/Dialog.js';
import { OverlayHost } from '../../../src/components/OverlayHost.js';
import { Sheet } from '../../../src/components/Sheet.js';
import { AdaptersContext } from '../../../src/hooks/useAdapters.js';

test.each([
  ['a sheet', <Sheet key="sheet" isVisible title="Title" onClose={jest.fn()} />],
  [
    'a dialog',
    <Dialog key="dialog" isVisible title="Title" confirmLabel="Yes" onCancel={jest.fn()} />,
  ],
])('%s enters on layers whose frame no content or keyboard can change', (_, overlay) => {
  render(
    <AdaptersContext value={{}}>
      <OverlayHost>{overlay}</OverlayHost>
    </AdaptersContext>
  );

  const animatedViews = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.entering
  );

  expect(animatedViews).toHaveLength(2);
  for (const view of animatedViews) expect(view).toHaveStyle(StyleSheet.absoluteFill);
});
