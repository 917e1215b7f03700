import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from './feedback';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
