import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { useServices, useTexts } from '../contexts/ServicesContext';
import { OpenLinkContext } from '../contexts/useOpenLink';
import { CheckScreen } from '../screens/check/CheckScreen';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TicketScreen } from '../screens/tickets/TicketScreen';
import { TicketsScreen } from '../screens/tickets/TicketsScreen';
import { useColours } from '../styles/theme';
import { linking } from './linking';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

// In a browser, tabs that are out of view stay behind the open one, where the keyboard would reach them.
function TabContent({ children }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, isHidden && { visibility: 'hidden' }]}>{children}</View>;
}

// getComponent keeps a screen's libraries from loading until it is first opened.
const HomeStack = () => (
  <Stack.Navigator screenOptions={NO_HEADER}>
    <Stack.Screen name="Today" component={HomeScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
  </Stack.Navigator>
);

const TicketsStack = () => (
  <Stack.Navigator screenOptions={NO_HEADER}>
    <Stack.Screen name="TicketList" component={TicketsScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
  </Stack.Navigator>
);

export function AppNavigator({ onReady }) {
  const { t } = useTexts();
  const { push, checker, device } = useServices();
  const { ground } = useColours();
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  const openLink = useCallback(
    (link) => {
      const state = getStateFromPath(link, linking.config);
      if (state) navigation.dispatch(getActionFromState(state, linking.config));
    },
    [navigation],
  );

  useEffect(() => {
    if (!isReady) return undefined;
    onReady();
    device.camera.interrupted().then((picture) => picture && navigation.navigate('Check'));
    return push.onOpen((link) => {
      openLink(link);
      checker.run();
    });
  }, [checker, device, isReady, navigation, onReady, openLink, push]);

  return (
    <OpenLinkContext.Provider value={openLink}>
      <NavigationContainer
        ref={navigation}
        linking={linking}
        theme={theme}
        documentTitle={{ formatter: () => t('common.appName') }}
        onReady={() => setReady(true)}
      >
        <Tabs.Navigator
          backBehavior="history"
          screenLayout={({ children }) => <TabContent>{children}</TabContent>}
          screenOptions={NO_HEADER}
          tabBar={(props) => <TabBar {...props} />}
        >
          <Tabs.Screen name="Home" component={HomeStack} />
          <Tabs.Screen name="Results" getComponent={() => ResultsScreen} />
          <Tabs.Screen name="Check" getComponent={() => CheckScreen} />
          <Tabs.Screen name="Tickets" component={TicketsStack} />
          <Tabs.Screen name="Favourites" getComponent={() => FavouritesScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </OpenLinkContext.Provider>
  );
}
