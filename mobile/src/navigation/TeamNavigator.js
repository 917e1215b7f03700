import { t } from '@lingui/core/macro';

// Modules run on first use, but this one must read a tapped notification's address before it is rewritten.
import '../platform/notifications';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';

import { colors } from '../constants/theme';
import { useLanguage } from '../platform/language';
import DrawerContent from './DrawerContent';
import Errands from './Errands';
import ScreenFrame from './ScreenFrame';
import { isTab, screensFor } from './screens';
import TabBar from './TabBar';
import { useBrowserHistory } from './useBrowserHistory';
import { useUpkeep } from './useUpkeep';

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const routesOf = (Navigator, screens, frameKey) =>
  screens.map((screen) => (
    <Navigator.Screen key={screen.name} name={screen.name} options={{ title: screen.title() }}>
      {(props) => <ScreenFrame key={frameKey} screen={screen} {...props} />}
    </Navigator.Screen>
  ));

/** A drawer around the tabs, under a stack. It has only the screens that this member may open. */
export default function TeamNavigator({ member, org }) {
  const screens = screensFor(member, org);
  const tabs = screens.filter(isTab).sort((a, b) => a.tab - b.tab);
  const pages = screens.filter((screen) => !isTab(screen));
  const history = useBrowserHistory(member.id, screens);
  useUpkeep();
  // The tabs keep words in memos, so they start afresh in another language.
  const { wording } = useLanguage();

  const renderTabs = () => (
    <Tabs.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {routesOf(Tabs, tabs, wording)}
    </Tabs.Navigator>
  );

  const renderDrawer = () => (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent screens={pages} {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t`Close menu`,
        swipeEdgeWidth: 0,
      }}
    >
      <Drawer.Screen name="Tabs">{renderTabs}</Drawer.Screen>
    </Drawer.Navigator>
  );

  return (
    <NavigationContainer theme={THEME} {...history}>
      <StatusBar style="dark" />
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        <Stack.Screen name="Main">{renderDrawer}</Stack.Screen>
        {routesOf(Stack, pages)}
      </Stack.Navigator>
      <Errands />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without a height, a browser scrolls the whole page, header and all.
  card: { flex: 1 },
  drawer: { width: 280, backgroundColor: colors.page },
});
