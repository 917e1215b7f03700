import { useState } from 'react';

import SitePicker from '../sites/SitePicker';
import { SelectField } from '../ui';

/** Shows the chosen `site`, and opens the picker over `choices` (see useSitePicker). */
export default function SiteField({ label = 'Site', site, choices, onChange }) {
  const [open, setOpen] = useState(false);

  function pick(siteId) {
    setOpen(false);
    onChange(siteId);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="location-outline"
        text={site.name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SitePicker
          sites={choices}
          currentId={site.id}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
