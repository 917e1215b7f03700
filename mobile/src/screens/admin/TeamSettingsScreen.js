import { fields, readSettings, SETTINGS } from '@team-attendance/rules';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import ClosingDayField from '../../components/settings/ClosingDayField';
import HoursFromField from '../../components/settings/HoursFromField';
import LongestShiftField from '../../components/settings/LongestShiftField';
import { readMeantHours, standardHoursValues } from '../../components/settings/standardHours';
import StandardHoursFields from '../../components/settings/StandardHoursFields';
import TimeZoneField from '../../components/settings/TimeZoneField';
import {
  Banner,
  Button,
  Card,
  Screen,
  SwitchRow,
  TextField,
  toast,
  useLeaveGuard,
  useLiveForm,
  useSubmit,
} from '../../components/ui';
import { deviceTimeZone } from '../../platform/timeZone';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSettingsChange } from '../../store/online/useSettingsChange';
import { useTowns } from '../../store/online/useTowns';
import { useSession } from '../../store/session/SessionContext';
import { changesBetween } from '../../utils/changesBetween';

const SWITCHES = [
  { name: 'travelEnabled', title: 'Travel punches', detail: 'Record the drive to each site.' },
  {
    name: 'locationEnabled',
    title: 'Location',
    detail: 'Only at clock-in and clock-out. Nobody is tracked in between.',
  },
  { name: 'scheduleEnabled', title: 'Schedule', detail: 'A chart of planned work for each site.' },
];

const settingsOf = (org) =>
  Object.fromEntries(Object.keys(SETTINGS).map((name) => [name, org[name]]));

const valuesOf = (org) => ({
  ...settingsOf(org),
  ...standardHoursValues(org),
  longestShiftHours: String(org.longestShiftHours),
  hoursFrom: null,
});

/** A date that is chosen with no new hours backdates the present ones. */
function withHoursFrom(changes, hoursFrom, { stdStart, stdEnd, longestShiftHours }) {
  if (!hoursFrom) return changes;
  const present = { stdStart, stdEnd, longestShiftHours };
  const hasNewHours = Object.keys(present).some((name) => name in changes);
  return { ...(!hasNewHours && present), ...changes, hoursFrom };
}

export default function TeamSettingsScreen() {
  const { org } = useSession();
  const { today } = useOwnStatus();
  const change = useSettingsChange();
  const [zoneSearch, setZoneSearch] = useState(null);
  const towns = useTowns(zoneSearch);
  const form = useLiveForm(valuesOf(org));
  const { control } = form;
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const { submit, busy, error } = useSubmit(form, async (typed) => {
    const settings = { ...readSettings(typed), ...readMeantHours(typed) };
    const changes = changesBetween(settingsOf(org), settings);
    const saved = await change(withHoursFrom(changes, typed.hoursFrom, settings));
    form.reset(valuesOf(saved), { keepDirtyValues: false });
    toast('Settings saved');
  });

  return (
    <Screen
      notice={<Banner tone="red" text={error} />}
      footer={<Button grow title="Save settings" busy={busy} onPress={submit} />}
    >
      <Card
        title="Standard hours"
        detail="Time before them is early; time after them is overtime. Members can have their own."
        icon="time"
      >
        <StandardHoursFields form={form} />
        <LongestShiftField control={control} />
        <HoursFromField control={control} today={today} />
      </Card>
      <Card title="Team" icon="business">
        <TextField control={control} name="name" label="Team name" rule={fields.teamName} />
        <ClosingDayField control={control} today={today} org={org} />
        <TimeZoneField
          control={control}
          deviceZone={deviceTimeZone()}
          search={zoneSearch}
          onSearch={setZoneSearch}
          towns={towns}
        />
      </Card>
      <Card title="Features" detail="Switching one off hides it and keeps its data." icon="toggle">
        {SWITCHES.map(({ name, ...words }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow {...words} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </Card>
    </Screen>
  );
}
