import { View } from 'react-native';

import { notesOnPunch } from '../../words/days';
import { formatTime } from '../../words/format';
import PunchRow from '../days/PunchRow';
import { Button, Card } from '../ui';

const PILLS = {
  add: { tone: 'green', text: 'New' },
  edit: { tone: 'amber', text: 'Changed' },
  void: { tone: 'red', text: 'To void' },
};

/** The `rows` of a correction (see previewCorrection). A punch voided earlier is final. */
export default function DraftPunches({ rows, date, calendar, siteOf, onOpen, onAdd }) {
  const renderRow = (row) => {
    const { saved, change, punch } = row;
    const hasMoved = saved && saved.deviceTime !== punch.deviceTime;
    const hasNewSite = saved && saved.siteId !== punch.siteId;
    const notes = [
      ...(saved ? notesOnPunch(saved, calendar, date) : []),
      hasMoved && `Was ${formatTime(saved.deviceTime, calendar, date)}`,
      hasNewSite && `Was at ${siteOf(saved.siteId).name}`,
    ];
    return (
      <PunchRow
        key={punch.id}
        {...{ punch, date, calendar, siteOf }}
        notes={notes.filter(Boolean)}
        pill={PILLS[change?.op]}
        onPress={change || punch.rejectReason !== 'voided' ? () => onOpen(row) : undefined}
      />
    );
  };
  return (
    <Card title="Punches" detail={rows.length > 0 ? 'Tap one to change or void it.' : 'None yet.'}>
      {rows.length > 0 && (
        <View role="list" aria-label="Punches to correct">
          {rows.map(renderRow)}
        </View>
      )}
      <Button variant="secondary" icon="add" title="Add a punch" onPress={onAdd} />
    </Card>
  );
}
