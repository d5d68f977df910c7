import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FirstSyncState } from '../../components/FirstSyncState.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { formatCount } from '../../domain/labels.js';
import { createImportPlan } from '../../domain/periodImport/importPlan.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { importPeriodDays, undoImport } from '../../store/dataTransfer.js';
import { selectImportedDates } from '../../store/lastImportSlice.js';
import { selectHasCycleData, selectPeriodDates } from '../../store/memberSelectors.js';
import { ImportIntroduction } from './ImportIntroduction.js';
import { ImportPreview } from './ImportPreview.js';
import { usePeriodFile } from './usePeriodFile.js';

export function ImportScreen({ navigation }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { user } = useSession();
  const hasCycleData = useSelector(selectHasCycleData);
  const loggedDates = useSelector(selectPeriodDates);
  const importedCount = useSelector(selectImportedDates).length;
  const { file, errorMessage, isReading, chooseFile, clearFile } = usePeriodFile();
  const [isFinished, setIsFinished] = useState(false);
  const importedDaysText = formatCount(importedCount, 'day');
  useAnnouncement(isFinished ? `${importedDaysText} added` : null);

  function addDays() {
    dispatch(importPeriodDays(file.periodDays));
    clearFile();
    setIsFinished(true);
  }

  function removeImportedDays() {
    dispatch(undoImport());
    setIsFinished(false);
    showToast({ message: `${importedDaysText} removed` });
  }

  const header = <Header title="Import" />;
  const undoProps = { label: 'Undo import', onPress: removeImportedDays };

  // Until the member's history is on this phone, an import could overwrite a day of it.
  if (user.isOnboarded && !hasCycleData) {
    return (
      <Screen header={header}>
        <FirstSyncState />
      </Screen>
    );
  }

  if (isFinished) {
    const footer = (
      <>
        <Button label="Done" onPress={navigation.goBack} />
        <Button variant="text" {...undoProps} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          phase="ovulatory"
          title={`${importedDaysText} added`}
          message="Your estimates now include your history."
        />
      </Screen>
    );
  }

  if (file) {
    const plan = createImportPlan(file.periodDays, loggedDates);
    const newCount = plan.newDays.length;
    const footer = (
      <>
        {newCount > 0 && <Button label={`Add ${formatCount(newCount, 'day')}`} onPress={addDays} />}
        <Button
          label="Choose another file"
          variant={newCount > 0 ? 'text' : 'primary'}
          isLoading={isReading}
          onPress={chooseFile}
        />
      </>
    );
    return (
      <Screen key="preview" header={header} footer={footer}>
        <ImportPreview file={file} plan={plan} />
      </Screen>
    );
  }

  const footer = (
    <Button
      label="Choose a file"
      icon="folder-open-outline"
      isLoading={isReading}
      onPress={chooseFile}
    />
  );
  // A new key returns to the top, where the error is.
  return (
    <Screen key={errorMessage} header={header} footer={footer}>
      {errorMessage && (
        <Banner icon="alert-circle-outline" title="Nothing was imported" message={errorMessage} />
      )}
      {importedCount > 0 && (
        <Banner
          icon="checkmark-circle-outline"
          title={`Your last import added ${importedDaysText}`}
          actions={[undoProps]}
        />
      )}
      <ImportIntroduction hasScene={!errorMessage && importedCount === 0} />
    </Screen>
  );
}
