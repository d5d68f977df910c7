import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isOfflineError } from '../../services/apiClient.js';
import { selectIsConnected } from '../../store/deviceSlice.js';
import { fetchProducts } from '../../store/purchases.js';

const LOADING = { status: 'loading', products: [] };

/**
 * Loads the store's plans, again on `reload` and whenever the connection changes.
 *
 * @returns {{ status: 'loading' | 'ready' | 'offline' | 'unavailable', products, reload }}
 */
export function useProducts() {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    let isCurrent = true;
    setResult(LOADING);
    dispatch(fetchProducts())
      .then(products => ({ status: 'ready', products }))
      .catch(error => ({ status: isOfflineError(error) ? 'offline' : 'unavailable', products: [] }))
      .then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isConnected, attemptCount]);

  // A load that succeeded outweighs the phone's report of no connection.
  const status = isConnected || result.status === 'ready' ? result.status : 'offline';
  return { ...result, status, reload: () => setAttemptCount(count => count + 1) };
}
