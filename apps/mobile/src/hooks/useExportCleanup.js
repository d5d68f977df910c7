import { useEffect } from 'react';
import { useAdapters } from './useAdapters.js';

/** Deletes exported files that an earlier launch left behind, since they are not encrypted. */
export function useExportCleanup() {
  const { printer, sharing, crashReporter } = useAdapters();

  useEffect(() => {
    printer.deleteTemporaryFiles().catch(crashReporter.captureError);
    sharing.deleteTemporaryFiles().catch(crashReporter.captureError);
  }, [printer, sharing, crashReporter]);
}
