import { t } from '@lingui/core/macro';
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
import { actualWords, chartWords } from '../../words/schedule';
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

const statusOptions = () =>
  Object.keys(SCHEDULE_STATUSES).map((value) => ({ value, title: chartWords()[value] }));

const markOptions = () => [
  { value: null, title: t({ message: 'None', context: 'colour' }) },
  { value: MARK_COLORS.teal, title: t`Teal` },
  { value: MARK_COLORS.purple, title: t`Purple` },
  { value: MARK_COLORS.pink, title: t`Pink` },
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
    const { workType } = item;
    const agreed = await confirm({
      title: t`Delete ${workType}?`,
      text: t`It leaves the chart. Recorded hours stay as they are.`,
      confirmTitle: t`Delete`,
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
      title={isNew ? t`New item` : t`Edit item`}
      icon="calendar-outline"
      onSave={save}
      onClose={onClose}
    >
      <Banner icon="time-outline" text={actualWords(item)} />
      <TextField
        control={control}
        name="workType"
        label={t`Work type`}
        hint={t`Members tag their time with it, which draws the actual bar.`}
        rule={scheduleFields.workType}
      />
      {isNew && site && <SiteField site={site} choices={sites} onChange={set('siteId')} />}
      <Row>
        <DateField grow label={t`Start`} value={values.startDate} onChange={startOn} />
        <DateField
          grow
          label={t`End`}
          value={values.endDate}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </Row>
      <Chips
        grow
        label={t`Status`}
        options={statusOptions()}
        value={values.status}
        onChange={set('status')}
      />
      <Chips
        grow
        label={t`Row mark`}
        options={markOptions()}
        value={values.color}
        onChange={set('color')}
      />
      {!isNew && (
        <Row>
          <Button
            grow
            variant="secondary"
            icon="copy-outline"
            title={t`Duplicate`}
            onPress={() => setCopying(true)}
          />
          <Button grow variant="caution" icon="trash-outline" title={t`Delete`} {...removing} />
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
