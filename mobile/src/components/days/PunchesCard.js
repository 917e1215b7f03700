import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { notesOnPunch } from '../../words/days';
import { pendingPill } from '../../words/punches';
import { Button, Card } from '../ui';
import PunchRow from './PunchRow';

/** Every punch of a day, counted or not. `correct` is Button's props. */
export default function PunchesCard({ day: { punches, date }, calendar, siteOf, correct }) {
  return (
    <Card title={t`Punches`}>
      <View role="list" aria-label={t`Punches`}>
        {punches.map((punch) => (
          <PunchRow
            key={punch.id}
            {...{ punch, date, calendar, siteOf }}
            notes={notesOnPunch(punch, calendar, date)}
            pill={punch.pending && pendingPill()}
          />
        ))}
      </View>
      {correct && <Button variant="secondary" icon="create-outline" {...correct} />}
    </Card>
  );
}
