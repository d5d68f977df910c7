import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog } from '../../components/Dialog.js';
import { ListRow } from '../../components/ListRow.js';
import { formatCount } from '../../domain/labels.js';
import { useSession } from '../../hooks/useSession.js';
import { selectPendingOperationCount } from '../../store/queueSlice.js';
import { releaseSession } from '../../store/signOut.js';
import { syncNow } from '../../store/sync.js';

function describeSignOut(pendingCount) {
  if (pendingCount === 0) {
    return 'Your journal stays on this phone and opens again when you sign back in.';
  }
  const pendingText = formatCount(pendingCount, 'change has', 'changes have');
  return `${pendingText} not synced yet. Your journal stays on this phone, and syncing continues when you sign back in here.`;
}

export function SignOutRow() {
  const dispatch = useDispatch();
  const { endSession } = useSession();
  const pendingCount = useSelector(selectPendingOperationCount);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function openDialog() {
    setIsDialogVisible(true);
    dispatch(syncNow());
  }

  function closeDialog() {
    if (!isSigningOut) setIsDialogVisible(false);
  }

  async function signOut() {
    setIsSigningOut(true);
    await dispatch(releaseSession());
    await endSession('signedOut');
  }

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" trailing={null} onPress={openDialog} />
      <Dialog
        isVisible={isDialogVisible}
        title="Sign out of Ritu?"
        message={describeSignOut(pendingCount)}
        confirmLabel={pendingCount > 0 ? 'Sign out anyway' : 'Sign out'}
        isLoading={isSigningOut}
        onConfirm={signOut}
        onCancel={closeDialog}
      />
    </>
  );
}
