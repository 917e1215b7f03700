import { foldForSearch, SITE_FIELDS } from '@team-attendance/rules';
import { useWatch } from 'react-hook-form';

import { Banner, TextField } from '../ui';

/** `others` are the team's other active sites (see useSitePicker). */
export default function SiteFields({ form, others }) {
  const nameKey = foldForSearch(useWatch({ control: form.control, name: 'name' }));
  const namesake = others.find((site) => site.nameKey === nameKey);
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Site name"
        rule={SITE_FIELDS.name.read}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      {namesake && (
        <Banner
          tone="amber"
          title="Another site has this name"
          text={`${namesake.address ? `It is at ${namesake.address}. ` : ''}Change the name, or give an address that tells them apart.`}
        />
      )}
      <TextField
        control={form.control}
        name="address"
        label="Address"
        placeholder="Optional"
        rule={SITE_FIELDS.address.read}
      />
    </>
  );
}
