import { t } from '@lingui/core/macro';
import { copyNameOf } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { newId } from '../../platform/ids';
import { FormSheet } from '../ui';
import SiteField from '../sites/SiteField';

export default function DuplicateSheet({ item, sites, onDuplicate, onClose }) {
  // One id for the sheet, so that a retry after a lost reply makes one copy.
  const [id] = useState(newId);
  const form = useForm({ defaultValues: { siteId: item.siteId } });
  const siteId = form.watch('siteId');
  const site = sites.find((one) => one.id === siteId);
  return (
    <FormSheet
      form={form}
      title={t`Duplicate item`}
      detail={copyNameOf(item.workType)}
      icon="copy-outline"
      saveTitle={t`Make copy`}
      onSave={() => onDuplicate({ id, siteId })}
      onClose={onClose}
    >
      {site && (
        <SiteField
          label={t`Copy to`}
          site={site}
          choices={sites}
          onChange={(picked) => form.setValue('siteId', picked)}
        />
      )}
    </FormSheet>
  );
}
