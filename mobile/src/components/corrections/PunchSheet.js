import { t } from '@lingui/core/macro';
import { DAY, fields, SEGMENT_OPENERS, toInstant } from '@team-attendance/rules';
import { useController, useForm } from 'react-hook-form';

import { formatDate } from '../../words/format';
import { punchWords } from '../../words/punches';
import { clockTimeOf, readClockTime } from '../time/clockTime';
import ClockTimeField from '../time/ClockTimeField';
import { Button, Chips, FormSheet } from '../ui';
import { SiteChoiceField, VehicleAndWorkFields } from './LabelFields';
import { termsOfPunch } from './punchTerms';

const punchTypes = () => Object.entries(punchWords()).map(([value, title]) => ({ value, title }));

/** A clock that was months or years out would otherwise mean paging through a calendar. */
function dateReceivedIfFar({ deviceTime, serverTime }, calendar) {
  const received = Date.parse(serverTime);
  return Math.abs(Date.parse(deviceTime) - received) > 31 * DAY && calendar.dateOf(received);
}

const valuesOf = (punch, { date, hours }) => ({
  type: punch.type,
  when: punch.deviceTime
    ? clockTimeOf(Date.parse(punch.deviceTime), hours.calendar)
    : { date: punch.date ?? date, time: '' },
  site: { siteId: punch.siteId ?? null, siteName: punch.siteName },
  vehicleId: punch.vehicleId ?? null,
  workType: punch.workType ?? '',
});

/**
 * Enters a punch's type, time and labels, starting from `punch`; with no `deviceTime` it is a new one.
 * `day` is `{date, hours, others}`, the last being its other punches that count.
 */
export default function PunchSheet({
  title,
  punch,
  day,
  catalog,
  onDone,
  onVoid,
  onUndo,
  onClose,
}) {
  const { calendar } = day.hours;
  const form = useForm({ defaultValues: valuesOf(punch, day) });
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const hasLabels = SEGMENT_OPENERS.includes(type.value);

  const received = !punch.editedBy && dateReceivedIfFar(punch, calendar);
  const receivedDay = received && formatDate(received, 'monthDay');
  const takeReceivedDate = () =>
    form.setValue(
      'when',
      { date: received, time: form.getValues('when').time, isDateChosen: true },
      { shouldDirty: true },
    );

  const finish = ({ when, site, vehicleId, workType }) =>
    onDone({
      type: type.value,
      deviceTime: toInstant(readClockTime(when, calendar)),
      ...(hasLabels && { ...site, vehicleId, workType: fields.workType(workType) }),
    });

  return (
    <FormSheet
      {...{ form, title, onClose }}
      detail={punch.detail}
      saveTitle={t`Done`}
      onSave={finish}
    >
      {punch.choosesType && (
        <Chips
          label={t`Punch`}
          options={punchTypes()}
          value={type.value}
          onChange={type.onChange}
        />
      )}
      <ClockTimeField
        {...termsOfPunch(type.value, punch, day)}
        control={control}
        name="when"
        autoFocus={!punch.deviceTime && !punch.choosesType && !punch.within}
        max={calendar.dateOf(Date.now())}
      />
      {received && (
        <Button
          variant="secondary"
          title={t`Use the day it was received, ${receivedDay}`}
          onPress={takeReceivedDate}
        />
      )}
      {hasLabels && (
        <>
          <SiteChoiceField
            {...{ control, catalog }}
            noneName={type.value === 'arrive' && t`Where the trip was heading`}
          />
          <VehicleAndWorkFields {...{ control, catalog }} />
        </>
      )}
      {onUndo && (
        <Button variant="secondary" icon="arrow-undo" title={t`Undo my change`} onPress={onUndo} />
      )}
      {onVoid && (
        <Button variant="caution" icon="ban" title={t`Void this punch`} onPress={onVoid} />
      )}
    </FormSheet>
  );
}
