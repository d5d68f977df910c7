import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { MAX_CELL_FONT_SCALE } from '../../../../styles/index.js';
import { Dialog } from '../../../components/Dialog.js';
import { Header } from '../../../components/Header.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard.js';
import { RECORD_TYPES } from '../recordTypes.js';
import { StatusBadge } from '../StatusBadge.js';
import { ConflictSheet } from './ConflictSheet.js';
import { SaveButtons } from './SaveButtons.js';

/**
 * The frame that every record form shares. `actionRows` follow Duplicate on a stored record.
 * @param {{ recordForm: ReturnType<import('./useRecordForm.js').useRecordForm> }} props
 */
export function RecordFormLayout({ recordForm, actionRows, children }) {
  const { definition, form, record, pendingStatus, hasUnsavedChanges, duplicate } = recordForm;
  const leaveDialogProps = useUnsavedChangesGuard(hasUnsavedChanges);
  const { noun } = RECORD_TYPES[definition.type];
  const status = record?.status ?? 'draft';
  const isReadOnly = status === 'cancelled';
  const editVerb = record ? 'Edit' : 'New';
  const verb = isReadOnly ? 'View' : editVerb;
  const scrollViewRef = useRef(null);

  function openCopy() {
    duplicate();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <FormProvider {...form}>
      <Screen
        ref={scrollViewRef}
        header={
          <Header
            title={`${verb} ${noun}`}
            trailing={<StatusBadge status={status} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} />}
          />
        }
        footer={!isReadOnly && <SaveButtons recordForm={recordForm} />}
      >
        {children}
        {record && (
          <ListGroup>
            <ListRow
              icon="copy-outline"
              title="Duplicate"
              trailing={null}
              isDisabled={pendingStatus !== null}
              onPress={openCopy}
            />
            {actionRows}
          </ListGroup>
        )}
      </Screen>
      <ConflictSheet recordForm={recordForm} />
      <Dialog
        title="Leave without saving?"
        message={`Your changes to this ${noun} will be lost.`}
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        {...leaveDialogProps}
      />
    </FormProvider>
  );
}
