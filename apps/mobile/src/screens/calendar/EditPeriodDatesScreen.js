import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Dialog } from '../../components/Dialog.js';
import { Header } from '../../components/Header.js';
import { MonthGrid } from '../../components/MonthGrid.js';
import { Note } from '../../components/Note.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { getMonth } from '../../domain/dates.js';
import { formatCount } from '../../domain/labels.js';
import { useToast } from '../../hooks/useToast.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectPeriodDates } from '../../store/memberSelectors.js';
import { logPeriodChanges, undoPeriodChanges } from '../../store/periodLogging.js';
import { EditableDay } from './EditableDay.js';
import { usePeriodDraft } from './usePeriodDraft.js';

export function EditPeriodDatesScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const today = useSelector(selectToday);
  const lastLoggedDate = useSelector(selectPeriodDates).at(-1) ?? today;
  const maxMonth = getMonth(lastLoggedDate > today ? lastLoggedDate : today);
  const requestedMonth = route.params?.month ?? maxMonth;
  const [month, setMonth] = useState(requestedMonth < maxMonth ? requestedMonth : maxMonth);
  const [isSaved, setIsSaved] = useState(false);
  const { changes, toggleDate, buildMarkings } = usePeriodDraft();
  const discardDialogProps = useUnsavedChangesGuard(changes.length > 0 && !isSaved);

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function saveChanges() {
    const { undoChanges, hasEarlyStart } = dispatch(logPeriodChanges(changes));
    // The early-start banner has its own Undo for the same changes.
    if (!hasEarlyStart) {
      showToast({
        message: 'Period dates saved',
        actionLabel: 'Undo',
        onAction: () => dispatch(undoPeriodChanges(undoChanges)),
      });
    }
    setIsSaved(true);
  }

  return (
    <Screen
      header={<Header title="Edit period dates" backType="close" />}
      footer={
        <>
          <Text variant="label" color="textMuted" align="center">
            {describeChanges(changes)}
          </Text>
          <Button label="Save" isDisabled={changes.length === 0} onPress={saveChanges} />
        </>
      }
    >
      <Card>
        <MonthGrid
          month={month}
          maxMonth={maxMonth}
          markings={buildMarkings(month)}
          DayComponent={EditableDay}
          onMonthChange={setMonth}
          onDayPress={toggleDate}
        />
      </Card>
      <Note icon="water-outline">
        Tap each day of your period, in any month. Tap a day again to clear it.
      </Note>
      <Dialog
        title="Leave without saving?"
        message="Your period dates will stay as they were."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        {...discardDialogProps}
      />
    </Screen>
  );
}

function describeChanges(changes) {
  const addedCount = changes.filter(change => change.isLogged).length;
  const removedCount = changes.length - addedCount;
  const parts = [
    addedCount > 0 && `${formatCount(addedCount, 'day')} to add`,
    removedCount > 0 && `${formatCount(removedCount, 'day')} to remove`,
  ];
  return parts.filter(Boolean).join(' · ') || 'No changes yet';
}
