import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/calendar/CalendarScreen.js';
import { EventsScreen } from '../screens/events/EventsScreen.js';
import { JournalScreen } from '../screens/journal/JournalScreen.js';
import { PracticesScreen } from '../screens/practices/PracticesScreen.js';
import { TodayScreen } from '../screens/today/TodayScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Practices" component={PracticesScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
    </Tab.Navigator>
  );
}
