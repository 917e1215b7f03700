import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toast } from '../components/ui';
import { colors } from '../constants/theme';
import { useLostPhotos } from '../store/offline/lostPhotos';
import { useSavedSchedule } from '../store/online/useSchedule';
import { useOpenedLink } from '../store/session/OpenedLinkContext';
import { useAlertDelivery, useNotificationTaps } from '../store/session/useAlertDelivery';
import DrawerMenu from './DrawerMenu';
import InviteLinkOpener from './InviteLinkOpener';
import ScreenFrame from './ScreenFrame';
import { isTab, screensFor } from './screens';
import TabBar from './TabBar';

const Stack = createStackNavigator();
const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

// Gives a browser's Back button a history of screens. They all live at `/`, and invite links are
// read elsewhere.
const LINKING = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const routesOf = (Navigator, screens) =>
  screens.map((screen) => (
    <Navigator.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
      {(props) => <ScreenFrame screen={screen} {...props} />}
    </Navigator.Screen>
  ));

/** Gives the props of a NavigationContainer in which a tapped notification opens its tab. */
function useOpeningOfTabs(member, org) {
  const ref = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const open = useCallback(
    (name) => {
      // The member may have lost the role since the notification came.
      if (!screensFor(member, org).some((screen) => isTab(screen) && screen.name === name)) return;
      ref.navigate('Main', { screen: 'Tabs', params: { screen: name } }, { pop: true });
    },
    [ref, member, org],
  );
  useNotificationTaps(isReady ? open : null);
  return { ref, onReady: () => setIsReady(true) };
}

/** A drawer around the tabs, under a stack. It has only the screens that this member may open. */
export default function TeamNavigator({ member, org }) {
  const { code } = useOpenedLink();
  useAlertDelivery(toast);
  useLostPhotos(toast);
  useSavedSchedule();
  const opening = useOpeningOfTabs(member, org);
  const screens = screensFor(member, org);
  const tabs = screens.filter(isTab).sort((a, b) => a.tab - b.tab);
  const pages = screens.filter((screen) => !isTab(screen));

  const renderTabs = () => (
    <Tabs.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {routesOf(Tabs, tabs)}
    </Tabs.Navigator>
  );

  const renderDrawer = () => (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <DrawerMenu screens={pages} navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
        swipeEdgeWidth: 0,
      }}
    >
      <Drawer.Screen name="Tabs">{renderTabs}</Drawer.Screen>
    </Drawer.Navigator>
  );

  return (
    <NavigationContainer
      {...opening}
      theme={THEME}
      linking={Platform.OS === 'web' ? LINKING : undefined}
    >
      <StatusBar style="dark" />
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        <Stack.Screen name="Main">{renderDrawer}</Stack.Screen>
        {routesOf(Stack, pages)}
      </Stack.Navigator>
      {code !== '' && <InviteLinkOpener key={code} />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without a height, a browser scrolls the whole page, header and all.
  card: { flex: 1 },
  drawer: { width: 280, backgroundColor: colors.page },
});
