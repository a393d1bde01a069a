import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RoleGuard } from './RoleGuard';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name, component, icon }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ tabBarIcon: icon }} />
      ))}
    </Tabs.Navigator>
  );
}

export function MemberNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_ROUTES.map(({ name, component, roles, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          layout={({ children }) => <RoleGuard roles={roles}>{children}</RoleGuard>}
        />
      ))}
    </Stack.Navigator>
  );
}
