import { View } from 'react-native';

import { notesOnPunch } from '../../words/days';
import { PENDING_PILL } from '../../words/punches';
import { Button, Card } from '../ui';
import PunchRow from './PunchRow';

/** Every punch of a day, counted or not. */
export default function PunchesCard({ day: { punches, date }, calendar, siteOf, onCorrect }) {
  return (
    <Card title="Punches">
      <View role="list" aria-label="Punches">
        {punches.map((punch) => (
          <PunchRow
            key={punch.id}
            {...{ punch, date, calendar, siteOf }}
            notes={notesOnPunch(punch, calendar, date)}
            pill={punch.pending && PENDING_PILL}
          />
        ))}
      </View>
      {onCorrect && (
        <Button
          variant="secondary"
          icon="create-outline"
          title="Correct punches"
          onPress={onCorrect}
        />
      )}
    </Card>
  );
}
