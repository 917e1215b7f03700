import { t } from '@lingui/core/macro';
import { useState } from 'react';

import SitePicker from './SitePicker';
import { SelectField } from '../ui';

/** Shows the chosen `site`, and opens the picker over `choices` (see useSitePicker). */
export default function SiteField({
  label = t`Site`,
  site,
  choices,
  allowNone,
  noneLabel,
  onChange,
}) {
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
        text={(!site.id && noneLabel) || site.name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SitePicker
          allowNone={allowNone}
          noneLabel={noneLabel}
          sites={choices}
          currentId={site.id}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
