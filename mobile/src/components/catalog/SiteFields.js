import { foldForSearch, SITE_FIELDS } from '@team-attendance/rules';
import { useWatch } from 'react-hook-form';

import { Banner, TextField } from '../ui';

function adviceOn({ address }, canMerge) {
  const advice = canMerge
    ? 'If it is the same place, merge them. If not, change the name or give an address.'
    : 'Change the name, or give an address that tells them apart.';
  return address ? `It is at ${address}. ${advice}` : advice;
}

/** `others` are the team's other active sites (see useSitePicker). `onMerge(id)` merges this one into a namesake. */
export default function SiteFields({ form, others, onMerge }) {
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
          text={adviceOn(namesake, Boolean(onMerge))}
          action={onMerge && { title: 'Merge', onPress: () => onMerge(namesake.id) }}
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
