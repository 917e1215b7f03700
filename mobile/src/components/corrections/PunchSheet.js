import { DAY, SEGMENT_OPENERS, toInstant } from '@team-attendance/rules';
import { useController, useForm } from 'react-hook-form';

import { formatDate } from '../../words/format';
import { PUNCH_WORDS } from '../../words/punches';
import SiteField from '../sites/SiteField';
import { clockTimeOf, readClockTime } from '../time/clockTime';
import ClockTimeField from '../time/ClockTimeField';
import { Button, Chips, FormSheet } from '../ui';

const TYPES = Object.entries(PUNCH_WORDS).map(([value, title]) => ({ value, title }));
const DESTINATION = { id: null, name: 'Where the trip was heading' };

/** A clock that was months or years out would otherwise mean paging through a calendar. */
function dateReceivedIfFar({ deviceTime, serverTime }, calendar) {
  const received = Date.parse(serverTime);
  return Math.abs(Date.parse(deviceTime) - received) > 31 * DAY && calendar.dateOf(received);
}

/**
 * Enters a punch's time and site, starting from `punch`: `{type, deviceTime?, siteId?}`. With no
 * `deviceTime` it is a new one, on `date`. `onDone` gets the same three, and may throw to refuse them.
 */
export default function PunchSheet({
  title,
  detail,
  punch,
  date,
  today,
  calendar,
  sites,
  siteOf,
  choosesType,
  onDone,
  onVoid,
  onUndo,
  onClose,
}) {
  const when = punch.deviceTime
    ? clockTimeOf(Date.parse(punch.deviceTime), calendar)
    : { date, time: '' };
  const form = useForm({ defaultValues: { type: punch.type, when, siteId: punch.siteId ?? null } });
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: site } = useController({ control, name: 'siteId' });
  const hasSite = SEGMENT_OPENERS.includes(type.value);

  const isArrival = type.value === 'arrive';
  const received = !punch.editedBy && dateReceivedIfFar(punch, calendar);
  const takeReceivedDate = () =>
    form.setValue(
      'when',
      { date: received, time: form.getValues('when').time },
      { shouldDirty: true },
    );

  const finish = (values) =>
    onDone({
      type: values.type,
      deviceTime: toInstant(readClockTime(values.when, calendar)),
      siteId: hasSite ? values.siteId : null,
    });

  return (
    <FormSheet {...{ form, title, detail, onClose }} saveTitle="Done" onSave={finish}>
      {choosesType && (
        <Chips label="Punch" options={TYPES} value={type.value} onChange={type.onChange} />
      )}
      <ClockTimeField control={control} name="when" calendar={calendar} max={today} />
      {received && (
        <Button
          variant="secondary"
          title={`Use the day it was received, ${formatDate(received, 'MMM D')}`}
          onPress={takeReceivedDate}
        />
      )}
      {hasSite && (
        <SiteField
          site={isArrival && !site.value ? DESTINATION : siteOf(site.value)}
          choices={sites}
          allowNone={!isArrival}
          onChange={site.onChange}
        />
      )}
      {onUndo && (
        <Button variant="secondary" icon="arrow-undo" title="Undo my change" onPress={onUndo} />
      )}
      {onVoid && <Button variant="caution" icon="ban" title="Void this punch" onPress={onVoid} />}
    </FormSheet>
  );
}
