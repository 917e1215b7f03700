import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/**
 * A phone's back button goes to the open sheet, but a browser's goes to the screen under it. This
 * calls `close` for that too, and keeps a stacked screen in place, with whatever was typed.
 */
export function useBrowserBack(close) {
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
