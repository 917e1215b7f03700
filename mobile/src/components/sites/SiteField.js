import { useState } from 'react';

import SitePicker from './SitePicker';
import { SelectField } from '../ui';

/** Shows the chosen `site`, and opens the picker over `choices` (see useSitePicker). */
export default function SiteField({ label = 'Site', site, choices, allowNone, onChange }) {
  const [open, setOpen] = useState(false);

  function choose({ siteId }) {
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
          allowNone={allowNone}
          sites={choices}
          currentId={site.id}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
