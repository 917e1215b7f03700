import { t } from '@lingui/core/macro';
import { changesOf, isWaiting } from '@team-attendance/rules';
import { StyleSheet } from 'react-native';

import RequestItem from '../../components/days/RequestItem';
import { Banner, Button, Card, Row, useAction } from '../../components/ui';
import Steady from '../../components/ui/Steady';
import { spacing } from '../../constants/theme';
import { useDayRequests, useRefusedRequests } from '../../store/days/useDayRequests';
import { useNames } from '../../store/offline/useNames';
import { useSession } from '../../store/session/SessionContext';
import { wordRefusal } from '../../words/refusals';
import DayRequest from './DayRequest';

function RefusedRequest({ request, punches, navigation }) {
  const { calendar, engine } = useSession();
  const names = useNames();
  const remove = useAction(() => engine.discard(request.id));
  const { id, date, reason } = request;
  const start = { changes: changesOf(request), reason };
  const change = () =>
    navigation.navigate('Correction', { date, start, asks: true, refusedId: id });
  return (
    <RequestItem {...{ request, punches, calendar, names }}>
      <Row>
        <Button grow variant="secondary" title={t`Remove`} {...remove} />
        <Button grow title={t`Ask again`} onPress={change} />
      </Row>
    </RequestItem>
  );
}

function RefusedWithdrawal({ entry }) {
  const { engine } = useSession();
  const { onPress } = useAction(() => engine.discard(entry.id));
  return (
    <Banner
      tone="red"
      title={t`Not withdrawn`}
      text={wordRefusal(entry.problem)}
      onDismiss={onPress}
    />
  );
}

/** On Day detail: what was refused, what waits, and the latest answer. Earlier ones are in the history. */
export default function DayRequests({ date, owner, ...shared }) {
  const requests = useDayRequests(owner.id, date, { withLeads: true });
  const refused = useRefusedRequests(owner.id, date, requests);
  const answered = requests.filter(({ state }) => state === 'approved' || state === 'declined');
  const shown = [...requests.filter(isWaiting), ...answered.slice(-1)];
  const rows = [...refused.withdrawals, ...refused.requests, ...shown].map(({ id }) => id);
  if (rows.length === 0) return null;
  return (
    <Card title={t`Requests`}>
      <Steady rows={rows} style={styles.rows}>
        {refused.withdrawals.map((entry) => (
          <RefusedWithdrawal key={entry.id} entry={entry} />
        ))}
        {refused.requests.map((request) => (
          <RefusedRequest key={request.id} {...{ request, ...shared }} />
        ))}
        {shown.map((request, place) => (
          // By place, so that a reply being typed outlasts a change to its request.
          <DayRequest key={place} {...{ request, ...shared }} />
        ))}
      </Steady>
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.lg } });
