import {
  checkPlannedDates,
  MARK_COLORS,
  SCHEDULE_STATUSES,
  scheduleFields,
} from '@team-attendance/rules';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { changesBetween } from '../../utils/changesBetween';
import { wordProblemWith } from '../../words/refusals';
import { actualWords } from '../../words/schedule';
import SiteField from '../sites/SiteField';
import {
  Banner,
  Button,
  Chips,
  confirm,
  DateField,
  FormSheet,
  Row,
  TextField,
  useAction,
} from '../ui';
import DuplicateSheet from './DuplicateSheet';

// iOS dismisses only the top one of two Modals that close together; the other then blocks all taps.
const INNER_SHEET_GONE_MS = 100;

const STATUSES = Object.entries(SCHEDULE_STATUSES).map(([value, { title }]) => ({ value, title }));
const MARKS = [
  { value: null, title: 'None' },
  ...Object.entries(MARK_COLORS).map(([title, value]) => ({ value, title })),
];

const editableOf = ({ siteId, workType, startDate, endDate, status, color }) => ({
  siteId,
  workType,
  startDate,
  endDate,
  status,
  color,
});

/** Adds or edits a schedule item. `sites` are those that can be picked. */
export default function ItemSheet({
  item,
  isNew,
  sites,
  onCreate,
  onChange,
  onDuplicate,
  onRemove,
  onClose,
}) {
  const [copying, setCopying] = useState(false);
  const form = useForm({
    values: editableOf(item),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const values = form.watch();
  const set = (name) => (value) => form.setValue(name, value, { shouldDirty: true });
  const end = useController({
    control,
    name: 'endDate',
    rules: { validate: (_, dates) => wordProblemWith(checkPlannedDates, dates) },
  });

  function startOn(date) {
    set('startDate')(date);
    if (date > values.endDate) end.field.onChange(date);
    form.trigger('endDate');
  }

  function save(typed) {
    const entered = { ...typed, workType: scheduleFields.workType(typed.workType) };
    return isNew ? onCreate(entered) : onChange(changesBetween(editableOf(item), entered));
  }

  async function duplicate(copy) {
    await onDuplicate(copy);
    if (!form.formState.isDirty) setTimeout(onClose, INNER_SHEET_GONE_MS);
  }

  const removing = useAction(async () => {
    const agreed = await confirm({
      title: `Delete ${item.workType}?`,
      text: 'It leaves the chart. Recorded hours stay as they are.',
      confirmTitle: 'Delete',
      danger: true,
    });
    if (!agreed) return;
    await onRemove();
    onClose();
  });

  const site = sites.find(({ id }) => id === values.siteId);
  return (
    <FormSheet
      form={form}
      title={isNew ? 'New item' : 'Edit item'}
      icon="calendar-outline"
      onSave={save}
      onClose={onClose}
    >
      <Banner icon="time-outline" text={actualWords(item)} />
      <TextField
        control={control}
        name="workType"
        label="Work type"
        hint="Members tag their time with it, which draws the actual bar."
        rule={scheduleFields.workType}
      />
      {isNew && site && <SiteField site={site} choices={sites} onChange={set('siteId')} />}
      <Row>
        <DateField grow label="Start" value={values.startDate} onChange={startOn} />
        <DateField
          grow
          label="End"
          value={values.endDate}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </Row>
      <Chips
        grow
        label="Status"
        options={STATUSES}
        value={values.status}
        onChange={set('status')}
      />
      <Chips grow label="Row mark" options={MARKS} value={values.color} onChange={set('color')} />
      {!isNew && (
        <Row>
          <Button
            grow
            variant="secondary"
            icon="copy-outline"
            title="Duplicate"
            onPress={() => setCopying(true)}
          />
          <Button grow variant="caution" icon="trash-outline" title="Delete" {...removing} />
        </Row>
      )}
      {copying && (
        <DuplicateSheet
          item={item}
          sites={sites}
          onDuplicate={duplicate}
          onClose={() => setCopying(false)}
        />
      )}
    </FormSheet>
  );
}
