import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useToast } from '../../hooks/useToast.js';
import { isOfflineError } from '../../services/apiClient.js';
import {
  completeUnfinishedPurchases,
  purchasePlan,
  restorePurchases,
} from '../../store/purchases.js';
import { refreshRemoteData } from '../../store/remoteData.js';
import { TOAST_MESSAGES } from './paywallMessages.js';

const SUCCESS_OUTCOMES = ['purchased', 'restored'];

/**
 * Runs one billing operation at a time. `operation` names the one in progress, and `outcome` is
 * how the last one ended. `onSuccess` is called only while the screen is focused.
 */
export function useCheckout({ onSuccess }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useAdapters();
  const isRunningRef = useRef(false);
  const [operation, setOperation] = useState(null);
  const [outcome, setOutcome] = useState(null);

  async function runOperation(name, getOutcome) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setOperation(name);
    const nextOutcome = await getOutcome();
    if (TOAST_MESSAGES[nextOutcome]) showToast({ message: TOAST_MESSAGES[nextOutcome] });
    if (SUCCESS_OUTCOMES.includes(nextOutcome) && navigation.isFocused()) {
      // `operation` stays set, so the screen does not change while it slides away.
      haptics.trigger('success');
      onSuccess();
      return;
    }
    isRunningRef.current = false;
    setOperation(null);
    setOutcome(nextOutcome);
  }

  function dispatchOperation(thunk, failureOutcome) {
    return dispatch(thunk).catch(error => (isOfflineError(error) ? 'offline' : failureOutcome));
  }

  async function confirmPurchase() {
    const nextOutcome = await dispatch(completeUnfinishedPurchases()).catch(() => null);
    if (nextOutcome === 'restored') return 'purchased';
    // The server may have accepted the purchase in a response that was lost.
    await dispatch(refreshRemoteData());
    return 'unconfirmed';
  }

  return {
    operation,
    outcome,
    purchase: plan =>
      runOperation('purchase', () => dispatchOperation(purchasePlan(plan), 'purchaseFailed')),
    restore: () =>
      runOperation('restore', () => dispatchOperation(restorePurchases(), 'restoreFailed')),
    retryConfirmation: () => runOperation('confirm', confirmPurchase),
    clearOutcome: () => setOutcome(null),
  };
}
