import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useWarningOnExit } from '../../platform/useWarningOnExit';
import { confirmDiscard } from './feedback';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  useWarningOnExit(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
