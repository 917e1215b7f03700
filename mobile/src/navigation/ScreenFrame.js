import { useIsFocused } from '@react-navigation/native';
import { firstWeekdayOf } from '@team-attendance/rules';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CrashGuard, Deferred, Screen, ScreenContext, Spinner, Starting } from '../components/ui';
import { useSession } from '../store/session/SessionContext';
import { isTab } from './screens';

/** Gives a row of the screen table its title, a spinner while it loads, and its own crash guard. */
export default function ScreenFrame({ screen, navigation, route }) {
  const { org } = useSession();
  const isFocused = useIsFocused();
  const firstWeekday = firstWeekdayOf(org ?? {});
  const title = screen.title();
  const info = useMemo(
    () => ({ title, teamName: org?.name, isTab: isTab(screen), firstWeekday }),
    [screen, title, org?.name, firstWeekday],
  );

  const body = <screen.Body navigation={navigation} route={route} />;
  const loading = (
    <Screen>
      <Starting>
        <Spinner />
      </Starting>
    </Screen>
  );

  return (
    <View testID={`screen ${screen.name}`} style={isFocused ? styles.shown : styles.covered}>
      <ScreenContext value={info}>
        <CrashGuard onLeave={info.isTab ? undefined : navigation.goBack}>
          {screen.name === 'Home' ? body : <Deferred fallback={loading}>{body}</Deferred>}
        </CrashGuard>
      </ScreenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // In a browser, the Tab key would still reach a screen that is only covered.
  covered: Platform.select({ web: { display: 'none' }, default: { flex: 1 } }),
});
