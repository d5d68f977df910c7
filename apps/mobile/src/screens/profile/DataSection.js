import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { selectHasCapability } from '../../store/entitlementSlice.js';
import { AppLockRow } from './AppLockRow.js';

export function DataSection() {
  const navigation = useNavigation();
  const canExportPdf = useSelector(state => selectHasCapability(state, 'pdfExport'));
  const exportProps = canExportPdf
    ? { onPress: () => navigation.navigate('PdfExport') }
    : {
        'aria-label': 'Export PDF, Plus, locked',
        trailing: <Badge icon="lock-closed" label="Plus" />,
        onPress: () => navigation.navigate('Paywall', { nextRoute: { name: 'PdfExport' } }),
      };

  return (
    <ListGroup title="Your data">
      <AppLockRow />
      <ListRow icon="document-text-outline" title="Export PDF" {...exportProps} />
      <ListRow
        icon="swap-vertical-outline"
        title="Import or download dates"
        onPress={() => navigation.navigate('DataTransfer')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListGroup>
  );
}
