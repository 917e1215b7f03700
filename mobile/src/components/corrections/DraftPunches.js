import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { differencesBetween } from '../../words/changes';
import { notesOnPunch } from '../../words/days';
import PunchRow from '../days/PunchRow';
import { Button, Card, Row } from '../ui';

const PILLS = {
  add: { tone: 'green', text: 'New' },
  edit: { tone: 'amber', text: 'Changed' },
  void: { tone: 'red', text: 'To void' },
};

/** The `rows` of a correction (see previewCorrection). A punch voided earlier is final. */
export default function DraftPunches({ rows, date, calendar, names, onOpen, onAdd, onAddShift }) {
  const renderRow = (row) => {
    const { saved, change, punch } = row;
    const notes = saved
      ? [
          ...notesOnPunch(saved, calendar, date),
          ...differencesBetween(saved, punch, { calendar, date, ...names }),
        ]
      : [];
    return (
      <PunchRow
        key={punch.id}
        {...{ punch, date, calendar, notes }}
        siteOf={names.siteOf}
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
      <Row wrap gap={spacing.sm}>
        <Button grow variant="secondary" title="Add a punch" onPress={onAdd} />
        <Button
          grow
          variant={rows.length > 0 ? 'secondary' : 'primary'}
          title="Add a shift"
          onPress={onAddShift}
        />
      </Row>
    </Card>
  );
}
