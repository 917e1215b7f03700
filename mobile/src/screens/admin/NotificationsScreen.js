import {
  Banner,
  Card,
  EmptyState,
  Heading,
  ListRow,
  ListScreen,
  SwitchRow,
  Text,
  useAction,
} from '../../components/ui';
import { useAlerts } from '../../store/online/useAlerts';
import { useSession } from '../../store/session/SessionContext';
import { formatDateTime } from '../../words/format';

const LOOKS = {
  clock_in: { icon: 'log-in-outline', tone: 'green' },
  clock_out: { icon: 'log-out-outline', tone: 'navy' },
};

export default function NotificationsScreen() {
  const { calendar } = useSession();
  const { alerts, isOn, toggle, isBlocked, allow } = useAlerts();
  const switching = useAction(toggle);

  const header = (
    <>
      <Card>
        <SwitchRow
          title="Team clock-in and clock-out alerts"
          detail="They come within seconds while the app is open. With it closed they come late, or when you next open it."
          value={isOn}
          disabled={switching.busy}
          onChange={switching.onPress}
        />
      </Card>
      {isBlocked && (
        <Banner
          tone="amber"
          icon="notifications-off-outline"
          text="Alerts show only inside the app. Allow its notifications here or in your phone's settings."
          action={{ title: 'Allow', onPress: allow }}
        />
      )}
      <Heading title="Recent alerts" />
    </>
  );

  return (
    <ListScreen
      query={alerts}
      header={header}
      items={alerts.data}
      keyOf={(alert) => alert.punchId}
      renderItem={({ type, text, deviceTime }) => (
        <ListRow {...LOOKS[type]} title={formatDateTime(deviceTime, calendar)}>
          <Text>{text}</Text>
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No alerts yet"
          text={
            isOn ? 'The next clock-in or clock-out shows here.' : 'Switch alerts on to get them.'
          }
        />
      }
    />
  );
}
