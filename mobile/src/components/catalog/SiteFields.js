import { t } from '@lingui/core/macro';
import { foldForSearch, SITE_FIELDS } from '@team-attendance/rules';
import { useWatch } from 'react-hook-form';

import { Banner, TextField } from '../ui';

function adviceOn({ address }, canMerge) {
  const advice = canMerge
    ? t`If it is the same place, merge them. If not, change the name or give an address.`
    : t`Change the name, or give an address that tells them apart.`;
  return address ? t`It is at ${address}. ${advice}` : advice;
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
        label={t`Site name`}
        rule={SITE_FIELDS.name.read}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      {namesake && (
        <Banner
          tone="amber"
          title={t`Another site has this name`}
          text={adviceOn(namesake, Boolean(onMerge))}
          action={onMerge && { title: t`Merge`, onPress: () => onMerge(namesake.id) }}
        />
      )}
      <TextField
        control={form.control}
        name="address"
        label={t`Address`}
        placeholder={t`Optional`}
        rule={SITE_FIELDS.address.read}
      />
    </>
  );
}
