import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { toggled } from '../../utils/toggled';
import { distinctNames } from '../../words/namesakes';
import MemberPicker from '../members/MemberPicker';
import { Button, SelectField } from '../ui';

function summaryOf(ids, members) {
  const count = ids.length;
  if (count === 0) return t`Everyone`;
  const only = count === 1 && members.find(({ id }) => id === ids[0]);
  return only
    ? distinctNames(members).get(only.id)
    : plural(count, { one: '# member', other: '# members' });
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
        label={t`Members`}
        icon="people-outline"
        text={summary}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MemberPicker
          title={t`Members`}
          detail={summary}
          query={query}
          chosenIds={value}
          onPick={(id) => onChange(toggled(value, id))}
          footer={
            <>
              <Button grow variant="secondary" title={t`Everyone`} onPress={chooseEveryone} />
              <Button grow title={t`Done`} onPress={close} />
            </>
          }
          onClose={close}
        />
      )}
    </>
  );
}
