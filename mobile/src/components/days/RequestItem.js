import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { wordReason } from '../../words/earlier';
import { formatDate } from '../../words/format';
import { wordRefusal } from '../../words/refusals';
import { describeAnswer, linesOfRequest, pillOfRequest } from '../../words/requests';
import { TotalsLines } from '../corrections/TotalsPreview';
import { Banner, Pill, Row, Text } from '../ui';

/** What keeps a request from being approved as it is, as a Banner's props. */
function problemOf({ state, preview, problem }) {
  if (state === 'refused') return { tone: 'red', title: t`The server refused this`, text: problem };
  // An older server gives only the sentence.
  const refusal = preview?.refusal ?? (preview?.conflict && { message: preview.conflict });
  if (state !== 'waiting' || !refusal) return null;
  return { tone: 'amber', title: t`It no longer fits this day`, text: wordRefusal(refusal) };
}

/** A request for a fix, with the hours before and after while it has a `preview`. `children` are its buttons. */
export default function RequestItem({ request, punches = [], calendar, names, children }) {
  const { date, state, changes, byName } = request;
  const reason = wordReason(request.reason);
  const preview = state === 'waiting' ? request.preview : undefined;
  const named = [...(preview?.punches ?? []), ...punches];
  // Once approved, the changes are in the day's history.
  const isSpeltOut = state !== 'approved' && preview !== null;
  const lines = isSpeltOut ? linesOfRequest(request, named, { calendar, date, ...names }) : [];
  const answer = describeAnswer(request, calendar);
  return (
    <View role="group" aria-label={t`Request: ${reason}`} style={styles.request}>
      <Row spread wrap gap={spacing.xs}>
        <Text variant="strong" style={styles.reason}>
          “{reason}”
        </Text>
        <Pill {...pillOfRequest(request)} />
      </Row>
      {Boolean(byName) && <Text variant="detail">{t`Asked by ${byName}`}</Text>}
      {lines.length > 0 && <Text variant="detail">{lines.join('\n')}</Text>}
      {preview?.days?.map((compared) => (
        <View key={compared.date}>
          {compared.date !== date && <Text variant="label">{formatDate(compared.date)}</Text>}
          <TotalsLines keeps={['workedMin']} {...compared} siteOf={names.siteOf} />
        </View>
      ))}
      {state === 'waiting' && changes.length === 0 && (
        <Text variant="detail">{t`Words only. The hours stay unchanged unless an admin enters times.`}</Text>
      )}
      {preview === null && (
        <Text variant="detail">{t`Too many punches to show its hours here.`}</Text>
      )}
      <Banner {...problemOf(request)} />
      {answer && <Text>{answer}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  request: { gap: spacing.sm },
  reason: { flexShrink: 1 },
});
