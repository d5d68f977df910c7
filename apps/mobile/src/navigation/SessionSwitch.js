import { Provider } from 'react-redux';
import { ErrorState } from '../components/ErrorState.js';
import { Screen } from '../components/Screen.js';
import { useExportCleanup } from '../hooks/useExportCleanup.js';
import { useSession } from '../hooks/useSession.js';
import { AppNavigator } from './AppNavigator.js';
import { AuthNavigator } from './AuthNavigator.js';

/** Shows the part of the app that matches the session's status. */
export function SessionSwitch() {
  const { status, store, user, restoreSession } = useSession();
  useExportCleanup();

  if (status === 'loading') return <Screen />;
  if (status === 'signedOut') return <AuthNavigator />;
  if (status === 'failed') {
    return (
      <Screen>
        <ErrorState
          title="Ritu could not open"
          message="This phone’s storage did not answer. Please try again."
          onRetry={restoreSession}
        />
      </Screen>
    );
  }
  return (
    <Provider key={user.id} store={store}>
      <AppNavigator />
    </Provider>
  );
}
