import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';

import useApp from './hooks/useApp.js';
import useSelector from './hooks/useSelector.js';
import {
  LINKING,
  preloadScreens,
  SIGNED_IN_ROUTES,
  SIGNED_OUT_ROUTES,
  URGENT_ROUTES,
} from './routes.js';
import RecordGuard from './screens/components/RecordGuard.js';
import OpenFailedScreen from './screens/OpenFailedScreen.js';
import { colors } from './theme.js';
import useReducedMotion from './utils/useReducedMotion.js';

const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const TITLE = { formatter: () => 'Forewhisker' };

const guarded = ({ route, children }) => <RecordGuard route={route}>{children}</RecordGuard>;

/** The one stack. After a crash it `startsAtHome`, since the link may be what crashed. */
export default function Navigator({ startsAtHome }) {
  const { device, scheduler } = useApp().services;
  const navigation = useNavigationContainerRef();
  const phase = useSelector((state) => state.phase);
  const accountId = useSelector((state) => state.account?.id);
  const isStill = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) preloadScreens(device.waitForIdle);
  }, [isReady, device]);

  useEffect(() => {
    if (!isReady || !accountId) return undefined;
    // The list goes underneath, so that an alert for a deleted reminder lands there.
    return scheduler.onOpen((reminderId) =>
      navigation.reset({
        routes: [
          { name: 'Cats' },
          { name: 'Reminders' },
          { name: 'Reminder', params: { reminderId } },
        ],
      }),
    );
  }, [isReady, accountId, navigation, scheduler]);

  if (phase === 'opening') return null;
  if (phase === 'failed') return <OpenFailedScreen />;

  const routes = [...(accountId ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES), ...URGENT_ROUTES];
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={LINKING}
      documentTitle={TITLE}
      initialState={startsAtHome ? { routes: [{ name: routes[0].name }] } : undefined}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={guarded}
        // In a browser a screen scrolls only if its card has a flex.
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isStill && { animation: 'none' }),
        }}
      >
        {routes.map(({ name, getComponent }) => (
          <Stack.Screen
            key={name}
            name={name}
            navigationKey={accountId}
            getComponent={getComponent}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
