import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/**
 * Calls a sheet's `close` when the screen under it is left, as for a tapped notification. A stacked
 * screen stays in place, with whatever was typed.
 */
export function useCloseOnLeaving(close) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!navigation || !close) return undefined;
    const stops = [
      navigation.addListener('blur', close),
      navigation.addListener('beforeRemove', (event) => {
        event.preventDefault();
        close();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, close]);
}
