import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { toggled } from '../../utils/toggled';
import SitePicker from '../sites/SitePicker';
import { Button, SelectField } from '../ui';

function summaryOf(ids, siteOf) {
  const count = ids.length;
  if (count === 0) return t`All sites`;
  return count === 1 ? siteOf(ids[0]).name : plural(count, { one: '# site', other: '# sites' });
}

/** Chooses `value`, the ids of some of the `sites` (see useSitePicker). With none it means all. */
export default function SitesField({ sites, siteOf, value, onChange }) {
  const [open, setOpen] = useState(false);
  const summary = summaryOf(value, siteOf);
  const close = () => setOpen(false);

  function chooseAll() {
    onChange([]);
    close();
  }

  return (
    <>
      <SelectField
        label={t`Sites`}
        icon="location-outline"
        text={summary}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SitePicker
          title={t`Sites`}
          detail={summary}
          sites={sites}
          chosenIds={value}
          onChoose={({ siteId }) => onChange(toggled(value, siteId))}
          footer={
            <>
              <Button grow variant="secondary" title={t`All sites`} onPress={chooseAll} />
              <Button grow title={t`Done`} onPress={close} />
            </>
          }
          onClose={close}
        />
      )}
    </>
  );
}
