import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { OverlayHost } from '../components/OverlayHost';
import { useOwnQueryClient } from '../hooks/useQueryClients';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { MembershipLookupScreen } from '../screens/auth/MembershipLookupScreen';
import { NameScreen } from '../screens/auth/NameScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { LINK_PREFIXES } from './linking';
import { navigationTheme } from './theme';

const Stack = createNativeStackNavigator();

const STAGE_SCREENS = {
  session: { Welcome: WelcomeScreen, Email: EmailScreen, Code: CodeScreen },
  membership: { MembershipLookup: MembershipLookupScreen },
  name: { Name: NameScreen },
};

// The later stages leave a deep link alone, so that the member's app opens it.
const SIGN_IN_LINKING = { prefixes: LINK_PREFIXES, config: { screens: { Welcome: 'sign-in' } } };

/** The screens of one `stage` of `useSignInStage`. */
export function GuestRoot({ stage }) {
  return (
    <QueryClientProvider client={useOwnQueryClient()}>
      <NavigationContainer
        theme={navigationTheme}
        linking={stage === 'session' ? SIGN_IN_LINKING : undefined}
      >
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(STAGE_SCREENS[stage]).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
