import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { flushSync } from 'react-dom';

import { dismissTop, readFeedback, watchFeedback } from '../components/ui/feedback';
import { followApp, stepsAtLaunch } from '../platform/browserHistory.web';
import { isTab } from './screens';
import { stateOf, stepsOf, takeStep } from './steps';

const SHEET = { name: 'Sheet' };

// Under /app, which the API leaves free. See server/http/webApp.js.
const pathOf = ({ name }) => `/app/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`;

/** A screen that only another one opens needs its params, so its address alone leads to Home. */
const stepsToAddress = (screens) =>
  screens
    .filter((screen) => screen.name !== 'Home' && (isTab(screen) || screen.group))
    .filter((screen) => pathOf(screen) === window.location.pathname)
    .map(({ name }) => ({ name }));

/** Ties the navigators to the browser's Back, Forward and reload. Gives NavigationContainer's props. */
export function useBrowserHistory(memberId, screens) {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() =>
    stateOf(
      stepsAtLaunch(memberId, () => stepsToAddress(screens)),
      screens,
    ),
  );
  const forward = useEffectEvent((step) => flushSync(() => takeStep(navigation, step, screens)));
  const pathTo = useEffectEvent((steps) => {
    const top = steps.findLast((step) => screens.some(({ name }) => name === step.name));
    return top ? pathOf(top) : '/';
  });

  useLayoutEffect(() => {
    if (!isReady) return undefined;
    const sheets = () => readFeedback().layers.slice(1);
    const { update, stop } = followApp({
      owner: memberId,
      steps: () => [...stepsOf(navigation.getRootState()), ...sheets().map(() => SHEET)],
      pathTo: (steps) => pathTo(steps),
      back: () => flushSync(() => dismissTop() || navigation.goBack()),
      forward: (step) => forward(step),
    });
    const stops = [stop, navigation.addListener('state', update), watchFeedback(update)];
    return () => stops.forEach((each) => each());
  }, [isReady, navigation, memberId]);

  return { ref: navigation, initialState, onReady: () => setIsReady(true) };
}
