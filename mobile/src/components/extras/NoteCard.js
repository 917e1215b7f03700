import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { colors } from '../../constants/theme';
import { pendingPill } from '../../words/punches';
import { Button, Card, Pill, Text } from '../ui';
import NoteSheet from './NoteSheet';

/** Without `onSave` the note can only be read. */
export default function NoteCard({ note, isPending, onSave }) {
  const [editing, setEditing] = useState(false);
  return (
    <Card
      title={t`Work note`}
      icon="document-text-outline"
      trailing={isPending && <Pill {...pendingPill()} />}
    >
      {note ? <Text selectable>{note}</Text> : <Text color={colors.detail}>{t`No note.`}</Text>}
      {onSave && (
        <Button
          variant="secondary"
          icon="create-outline"
          title={note ? t`Edit note` : t`Add note`}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <NoteSheet note={note} onSave={onSave} onClose={() => setEditing(false)} />}
    </Card>
  );
}
