import { t } from '@lingui/core/macro';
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
import { useMinute } from '../../store/offline/useMinute';
import { useAlerts } from '../../store/online/useAlerts';
import { useSession } from '../../store/session/SessionContext';
import { describeAlert } from '../../words/alerts';
import { formatDateTime } from '../../words/format';

const LOOKS = {
  clock_in: { icon: 'log-in-outline', tone: 'green' },
  clock_out: { icon: 'log-out-outline', tone: 'navy' },
};

export default function NotificationsScreen() {
  const { calendar } = useSession();
  const now = useMinute();
  const { alerts, isOn, toggle, isBlocked, allow } = useAlerts();
  const switching = useAction(toggle);

  const header = (
    <>
      <Card>
        <SwitchRow
          title={t`Team clock-in and clock-out alerts`}
          detail={t`They come within seconds while the app is open. With it closed they come late, or when you next open it.`}
          value={isOn}
          disabled={switching.busy}
          onChange={switching.onPress}
        />
      </Card>
      {isBlocked && (
        <Banner
          tone="amber"
          icon="notifications-off-outline"
          text={t`Alerts show only inside the app. Allow its notifications here or in your phone's settings.`}
          action={{ title: t`Allow`, onPress: allow }}
        />
      )}
      <Heading title={t`Recent alerts`} />
    </>
  );

  return (
    <ListScreen
      query={alerts}
      header={header}
      items={alerts.data}
      keyOf={(alert) => alert.punchId}
      renderItem={(alert) => (
        <ListRow {...LOOKS[alert.type]} title={formatDateTime(alert.deviceTime, calendar)}>
          <Text>{describeAlert(alert, calendar, now)}</Text>
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t`No alerts yet`}
          text={
            isOn ? t`The next clock-in or clock-out shows here.` : t`Switch alerts on to get them.`
          }
        />
      }
    />
  );
}
