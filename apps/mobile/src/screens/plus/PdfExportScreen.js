import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { findRangeError, getRecentRange } from '../../domain/exportRange.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectHasCapability } from '../../store/entitlementSlice.js';
import { ExportForm } from './ExportForm.js';
import { ExportProgress } from './ExportProgress.js';
import { ExportResultSheet } from './ExportResultSheet.js';
import { usePdfExport } from './usePdfExport.js';

const DEFAULT_MONTH_COUNT = 3;

export function PdfExportScreen({ navigation }) {
  const isOpen = useSelector(state => selectHasCapability(state, 'pdfExport'));
  const today = useSelector(selectToday);
  const { progress, result, startExport, cancelExport, clearResult } = usePdfExport();
  const [options, setOptions] = useState(() => ({
    range: getRecentRange(today, DEFAULT_MONTH_COUNT),
    includesPhotos: false,
  }));
  const header = <Header title="Export PDF" />;

  if (progress) {
    return (
      <Screen
        header={header}
        footer={<Button label="Cancel" variant="outline" onPress={cancelExport} />}
      >
        <ExportProgress progress={progress} />
      </Screen>
    );
  }

  if (!isOpen) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Export is part of Plus"
          message="Turn your cycles and notes into a PDF to keep. Your journal always stays open."
          action={{
            label: 'Unlock with Plus',
            icon: 'lock-closed-outline',
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      </Screen>
    );
  }

  const createButton = (
    <Button
      label="Create PDF"
      icon="share-outline"
      isDisabled={findRangeError(options.range) !== null}
      onPress={() => startExport(options)}
    />
  );
  return (
    <Screen header={header} footer={createButton}>
      <ExportForm
        options={options}
        today={today}
        onChange={changes => setOptions({ ...options, ...changes })}
      />
      <ExportResultSheet result={result} onClose={clearResult} />
    </Screen>
  );
}
