import { useState } from 'react';

import { toggled } from '../../utils/toggled';
import { formatCount } from '../../words/format';
import SitePicker from '../sites/SitePicker';
import { Button, SelectField } from '../ui';

const ALL_SITES = 'All sites';

function summaryOf(ids, siteOf) {
  if (ids.length === 0) return ALL_SITES;
  return ids.length === 1 ? siteOf(ids[0]).name : formatCount(ids.length, 'site');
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
        label="Sites"
        icon="location-outline"
        text={summary}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SitePicker
          title="Sites"
          detail={summary}
          sites={sites}
          chosenIds={value}
          onChoose={({ siteId }) => onChange(toggled(value, siteId))}
          footer={
            <>
              <Button grow variant="secondary" title={ALL_SITES} onPress={chooseAll} />
              <Button grow title="Done" onPress={close} />
            </>
          }
          onClose={close}
        />
      )}
    </>
  );
}
