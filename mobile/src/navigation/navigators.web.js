import {
  createNavigatorFactory,
  DrawerRouter,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import DrawerPanel from './DrawerPanel.web';
import { isDrawerOpen } from './isDrawerOpen';

// The library's routers without its views. Those are for slides and swipes, which a browser does
// not get, and they hold up a slow phone's launch. ScreenFrame hides the tabs that are not in view.

function StackNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={index === state.index ? styles.page : styles.covered}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

function TabNavigator({ tabBar, ...props }) {
  const builder = useNavigationBuilder(TabRouter, props);
  const { state, descriptors, navigation, NavigationContent } = builder;
  const current = state.routes[state.index].key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);
  return (
    <NavigationContent>
      <View style={styles.page}>
        {opened.map(
          (key) => descriptors[key] && <Fragment key={key}>{descriptors[key].render()}</Fragment>,
        )}
      </View>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
}

function DrawerNavigator({ drawerContent, ...props }) {
  const builder = useNavigationBuilder(DrawerRouter, props);
  const { state, descriptors, navigation, NavigationContent } = builder;
  const { render, options } = descriptors[state.routes[state.index].key];
  const isOpen = isDrawerOpen(state);
  return (
    <NavigationContent>
      <View aria-hidden={isOpen} style={styles.page}>
        {render()}
      </View>
      <DrawerPanel {...{ isOpen, options }} onClose={navigation.closeDrawer}>
        {drawerContent({ state, navigation })}
      </DrawerPanel>
    </NavigationContent>
  );
}

export const Drawer = createNavigatorFactory(DrawerNavigator)();
export const Stack = createNavigatorFactory(StackNavigator)();
export const Tabs = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  covered: { display: 'none' },
});
