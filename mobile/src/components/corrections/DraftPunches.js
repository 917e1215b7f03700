import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { differencesBetween } from '../../words/changes';
import { notesOnPunch } from '../../words/days';
import PunchRow from '../days/PunchRow';
import { Button, Card, Row } from '../ui';

const pills = () => ({
  add: { tone: 'green', text: t({ message: 'New', context: 'state of a punch in a correction' }) },
  edit: {
    tone: 'amber',
    text: t({ message: 'Changed', context: 'state of a punch in a correction' }),
  },
  void: {
    tone: 'red',
    text: t({ message: 'To void', context: 'state of a punch in a correction' }),
  },
});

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
        pill={pills()[change?.op]}
        onPress={change || punch.rejectReason !== 'voided' ? () => onOpen(row) : undefined}
      />
    );
  };
  return (
    <Card
      title={t`Punches`}
      detail={rows.length > 0 ? t`Tap one to change or void it.` : t`None yet.`}
    >
      {rows.length > 0 && (
        <View role="list" aria-label={t`Punches to correct`}>
          {rows.map(renderRow)}
        </View>
      )}
      <Row wrap gap={spacing.sm}>
        <Button grow variant="secondary" title={t`Add a punch`} onPress={onAdd} />
        <Button
          grow
          variant={rows.length > 0 ? 'secondary' : 'primary'}
          title={t`Add a shift`}
          onPress={onAddShift}
        />
      </Row>
    </Card>
  );
}
