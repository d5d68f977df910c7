import { authRoutes } from '../screens/auth/routes.js';
import { legalRoutes } from '../screens/legal/routes.js';
import { NavigationRoot } from './NavigationRoot.js';
import { RouteStack } from './RouteStack.js';

const ROUTES = [...authRoutes, ...legalRoutes];

export function AuthNavigator() {
  return (
    <NavigationRoot>
      <RouteStack routes={ROUTES} />
    </NavigationRoot>
  );
}
