import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createNativeStackNavigator();

/**
 * A stack of `routes` (`{ name, component, options? }`) that opens on the first. When the first
 * changes, every open screen closes, so that none is left without a screen to go back to.
 */
export function RouteStack({ routes }) {
  const motionOptions = useReducedMotion() ? { animation: 'none' } : {};
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          navigationKey={routes[0].name}
          name={name}
          component={component}
          options={{ ...options, ...motionOptions }}
        />
      ))}
    </Stack.Navigator>
  );
}
