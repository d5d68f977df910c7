import { ErrorState } from '../../components/ErrorState.js';

/** The keystore or the storage could not be read. */
export function JournalErrorState({ onRetry }) {
  return (
    <ErrorState
      title="Your journal did not open"
      message="This phone could not unlock it just now. Nothing has been changed or removed."
      onRetry={onRetry}
    />
  );
}
