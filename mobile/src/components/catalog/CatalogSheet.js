import { t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';

import { changesBetween } from '../../utils/changesBetween';
import { Button, FormSheet, Text, useAction } from '../ui';

/** Of the fields that are typed. Buttons set the others. */
const mapTyped = (fields, convert) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, { type }]) => type !== 'boolean')
      .map(([name, { read }]) => [name, convert(name, read)]),
  );

/**
 * Adds or edits a site or a vehicle. A new `item` has only its id. Fields that have not been typed
 * in follow `item`, which another admin may change. See CatalogScreen for `kind`.
 */
export default function CatalogSheet({ kind, item, detail, isNew, onCreate, onChange, onClose }) {
  const values = mapTyped(kind.fields, (name) => String(item[name] ?? ''));
  const form = useForm({ values, resetOptions: { keepDirtyValues: true, keepErrors: true } });
  const read = (typed) => mapTyped(kind.fields, (name, rule) => rule(typed[name]));
  const changesIn = (typed) => changesBetween(read(values), read(typed));
  const keeping = item.provisional && { provisional: false };

  const archiving = useAction(
    form.handleSubmit(async (typed) => {
      await onChange({ ...changesIn(typed), archived: !item.archived });
      onClose();
    }),
  );

  return (
    <FormSheet
      form={form}
      title={isNew ? kind.words.create : kind.words.edit}
      detail={detail}
      icon={kind.icon}
      saveTitle={keeping ? t`Keep this site` : t`Save`}
      onSave={(typed) =>
        isNew ? onCreate(read(typed)) : onChange({ ...changesIn(typed), ...keeping })
      }
      onClose={onClose}
    >
      <kind.Fields {...{ form, item, isNew, changesIn, onClose }} />
      {!isNew && (
        <>
          <Button
            variant={item.archived ? 'secondary' : 'caution'}
            icon={item.archived ? 'arrow-undo-outline' : 'archive-outline'}
            title={item.archived ? t`Restore` : t`Archive`}
            {...archiving}
          />
          <Text variant="detail" centered>
            {kind.words.archiving}
          </Text>
        </>
      )}
    </FormSheet>
  );
}
