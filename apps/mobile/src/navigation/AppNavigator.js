import { useSelector } from 'react-redux';
import { AppLockGate } from '../components/AppLockGate.js';
import { useMemberScheme } from '../hooks/useMemberScheme.js';
import { useSession } from '../hooks/useSession.js';
import { ThemeProvider } from '../hooks/useTheme.js';
import { selectHasCycleSettings } from '../store/memberSelectors.js';
import { BackgroundTasks } from './BackgroundTasks.js';
import { NavigationRoot } from './NavigationRoot.js';
import { MEMBER_ROUTES, ONBOARDING_ROUTES } from './routes.js';
import { RouteStack } from './RouteStack.js';

/** Everything that a signed-in member sees. */
export function AppNavigator() {
  const { user } = useSession();
  const scheme = useMemberScheme();
  const isOnboarded = useSelector(selectHasCycleSettings) || user.isOnboarded;

  return (
    <ThemeProvider scheme={scheme}>
      <AppLockGate>
        <NavigationRoot>
          <RouteStack routes={isOnboarded ? MEMBER_ROUTES : ONBOARDING_ROUTES} />
          <BackgroundTasks />
        </NavigationRoot>
      </AppLockGate>
    </ThemeProvider>
  );
}
