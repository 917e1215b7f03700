import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Chips, FormSheet, TextField } from '../ui';

/**
 * `onPick` gets one of the `offered` work types in a tap, and `onSave` a typed one. None is null.
 * Where work has been done under the `current` one `since` a time, both also get whether the new one
 * is for `onlyFromNow`, which is worded as `from`. That is the only way if an admin's correction `isHeld`.
 */
export default function WorkTypeSheet({
  current,
  offered,
  since,
  from,
  isHeld,
  onPick,
  onSave,
  onClose,
}) {
  const form = useForm({ defaultValues: { workType: current ?? '' } });
  const [onlyFromNow, setOnlyFromNow] = useState(Boolean(since) || isHeld);
  const options = offered.map((name) => ({ value: name, title: name }));
  const reaches = [
    { value: true, title: from },
    { value: false, title: t`Since ${since}` },
  ];
  return (
    <FormSheet
      form={form}
      icon="hammer-outline"
      title={t`What is the work?`}
      detail={
        since && (onlyFromNow ? t`The time so far stays ${current}.` : t`It replaces ${current}.`)
      }
      onSave={({ workType }) => onSave(fields.workType(workType), onlyFromNow)}
      onClose={onClose}
    >
      {Boolean(since) && !isHeld && (
        <Chips
          grow
          label={t`It counts`}
          options={reaches}
          value={onlyFromNow}
          onChange={setOnlyFromNow}
        />
      )}
      {(options.length > 0 || current !== null) && (
        <Chips
          label={t`Choose one`}
          options={[...options, { value: null, title: t`None` }]}
          value={current}
          onChange={(workType) => onPick(workType, onlyFromNow)}
        />
      )}
      <TextField
        control={form.control}
        name="workType"
        rule={fields.workType}
        label={t`Work type`}
        hint={t`Optional. It stays until you switch site.`}
      />
    </FormSheet>
  );
}
