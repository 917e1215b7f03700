import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { DrawerActions, StackActions } from '@react-navigation/native';

import { isTab } from './screens';

// A step is `{name, params}`: something opened on the way from Home, which Back closes again.
// They come in this order: a tab, the menu, and then stacked screens.

const MENU = { name: 'Menu' };

const screenOf = (step, screens) => screens.find(({ name }) => name === step.name);

export function stepsOf({ routes: [main, ...pages] }) {
  const drawer = main.state;
  const tabs = drawer.routes[0].state;
  const tab = tabs.routes[tabs.index];
  return [
    ...(tab.name === 'Home' ? [] : [tab]),
    ...(getDrawerStatusFromState(drawer) === 'open' ? [MENU] : []),
    ...pages,
  ].map(({ name, params }) => ({ name, params }));
}

/** The navigators' first state, from those of `steps` that are among `screens`. */
export function stateOf(steps, screens) {
  const known = steps.filter((step) => screenOf(step, screens));
  const tab = known.find((step) => isTab(screenOf(step, screens)));
  const tabs = { name: 'Tabs', state: { routes: [tab ?? { name: 'Home' }] } };
  const pages = known.filter((step) => step !== tab);
  return { routes: [{ name: 'Main', state: { routes: [tabs] } }, ...pages] };
}

/** Takes one more step, unless it is no screen of `screens`. */
export function takeStep(navigation, step, screens) {
  if (step.name === MENU.name) return navigation.dispatch(DrawerActions.openDrawer());
  const screen = screenOf(step, screens);
  if (!screen) return undefined;
  if (isTab(screen)) return navigation.navigate(step.name, step.params);
  return navigation.dispatch(StackActions.push(step.name, step.params));
}
