import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsConnected } from '../store/deviceSlice.js';
import { completePurchase, completeUnfinishedPurchases } from '../store/purchases.js';
import { useAdapters } from './useAdapters.js';

// A failure needs no handling: the purchase stays unfinished, so the next attempt finds it.
function ignoreFailure() {}

/**
 * Completes purchases that the Paywall did not see through: interrupted ones, approved payments
 * and renewals. It looks at launch, on foreground and on reconnect.
 */
export function usePurchaseRecovery() {
  const { appState, billing } = useAdapters();
  const isConnected = useSelector(selectIsConnected);
  const dispatch = useDispatch();

  useEffect(
    () => billing.subscribe(purchase => dispatch(completePurchase(purchase)).catch(ignoreFailure)),
    [billing, dispatch]
  );

  useEffect(() => {
    if (!isConnected) return undefined;
    const recoverPurchases = () => dispatch(completeUnfinishedPurchases()).catch(ignoreFailure);
    recoverPurchases();
    return appState.subscribe(state => {
      if (state === 'active') recoverPurchases();
    });
  }, [appState, dispatch, isConnected]);
}
