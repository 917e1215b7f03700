import { useState } from 'react';

import { toggled } from '../../utils/toggled';
import { formatCount } from '../../words/format';
import { distinctNames } from '../../words/namesakes';
import MemberPicker from '../members/MemberPicker';
import { Button, SelectField } from '../ui';

function summaryOf(ids, members) {
  if (ids.length === 0) return 'Everyone';
  const only = ids.length === 1 && members.find(({ id }) => id === ids[0]);
  return only ? distinctNames(members).get(only.id) : formatCount(ids.length, 'member');
}

/** Chooses `value`, the ids of some of the members in `query`. With none it means everyone. */
export default function MembersField({ query, value, onChange }) {
  const [open, setOpen] = useState(false);
  const summary = summaryOf(value, query.data ?? []);
  const close = () => setOpen(false);

  function chooseEveryone() {
    onChange([]);
    close();
  }

  return (
    <>
      <SelectField
        label="Members"
        icon="people-outline"
        text={summary}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MemberPicker
          title="Members"
          detail={summary}
          query={query}
          chosenIds={value}
          onPick={(id) => onChange(toggled(value, id))}
          footer={
            <>
              <Button grow variant="secondary" title="Everyone" onPress={chooseEveryone} />
              <Button grow title="Done" onPress={close} />
            </>
          }
          onClose={close}
        />
      )}
    </>
  );
}
