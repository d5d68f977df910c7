import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectFailedWriteCount, selectRejectedOperationCount } from '../store/statusSlice.js';
import { useToast } from './useToast.js';

/** Tells the member when the phone or the server could not keep a change. */
export function useSaveFailureToasts() {
  const showToast = useToast();
  const failedWriteCount = useSelector(selectFailedWriteCount);
  const rejectedOperationCount = useSelector(selectRejectedOperationCount);

  useEffect(() => {
    if (failedWriteCount === 0) return;
    showToast({ message: 'Ritu could not save to this phone. Freeing some space may help.' });
  }, [failedWriteCount, showToast]);

  useEffect(() => {
    if (rejectedOperationCount === 0) return;
    showToast({ message: 'A change could not be saved. Your phone’s date may need a check.' });
  }, [rejectedOperationCount, showToast]);
}
