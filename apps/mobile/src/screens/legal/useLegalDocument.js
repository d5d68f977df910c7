import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession.js';

/**
 * Loads a document without RTK Query, because there is no store while signed out.
 * @param {'privacy' | 'terms'} name
 * @returns {{ document?: import('../../api/schema').components['schemas']['LegalDocument'], error?: Error, reload: () => void }}
 */
export function useLegalDocument(name) {
  const { apiClient } = useSession();
  const [result, setResult] = useState({});

  const reload = useCallback(() => {
    setResult({});
    apiClient.get(`/v1/legal/${name}`).then(
      ({ data }) => setResult({ document: data }),
      error => setResult({ error })
    );
  }, [apiClient, name]);

  useEffect(reload, [reload]);

  return { ...result, reload };
}
