import { checkStandardHours, DEFAULT_SETTINGS, fields } from '@team-attendance/rules';
import { Controller, useForm } from 'react-hook-form';

import ClosingDayField from '../../components/settings/ClosingDayField';
import TimeZoneField from '../../components/settings/TimeZoneField';
import {
  Banner,
  Button,
  Card,
  Row,
  Screen,
  SwitchRow,
  TextField,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../components/ui';
import { deviceTimeZone } from '../../platform/timeZone';
import { useSettingsChange } from '../../store/online/useSettingsChange';
import { useSession } from '../../store/session/SessionContext';
import { changesBetween } from '../../utils/changesBetween';

const SETTINGS = ['name', 'timeZone', ...Object.keys(DEFAULT_SETTINGS)];
const HOURS = [
  { name: 'stdStart', label: 'Start time' },
  { name: 'stdEnd', label: 'End time' },
];
const SWITCHES = [
  { name: 'travelEnabled', title: 'Travel punches', detail: 'Record the drive to each site.' },
  {
    name: 'locationEnabled',
    title: 'Location',
    detail: 'Only at clock-in and clock-out. Nobody is tracked in between.',
  },
  { name: 'scheduleEnabled', title: 'Schedule', detail: 'A chart of planned work for each site.' },
];

const settingsOf = (org) => Object.fromEntries(SETTINGS.map((name) => [name, org[name]]));

export default function TeamSettingsScreen() {
  const { org, calendar } = useSession();
  const change = useSettingsChange();
  const form = useForm({ defaultValues: settingsOf(org) });
  const { control } = form;
  useLeaveGuard(form.formState.isDirty);

  const { submit, busy, error } = useSubmit(form, async (typed) => {
    const hours = {
      stdStart: fields.timeOfDay(typed.stdStart),
      stdEnd: fields.timeOfDay(typed.stdEnd),
    };
    checkStandardHours(hours);
    const saved = await change(
      changesBetween(form.formState.defaultValues, { ...typed, ...hours }),
    );
    form.reset(settingsOf(saved));
    toast('Settings saved');
  });

  return (
    <Screen
      notice={<Banner tone="red" text={error} />}
      footer={<Button grow title="Save settings" busy={busy} onPress={submit} />}
    >
      <Card title="Team" icon="business">
        <TextField control={control} name="name" label="Team name" rule={fields.teamName} />
        <ClosingDayField control={control} today={calendar.dateOf(Date.now())} />
      </Card>
      <Card
        title="Standard hours"
        detail="Time before them is early; time after them is overtime."
        icon="time"
      >
        <Row>
          {HOURS.map((field) => (
            <TextField
              key={field.name}
              grow
              control={control}
              rule={fields.timeOfDay}
              keyboardType="numbers-and-punctuation"
              {...field}
            />
          ))}
        </Row>
        <TimeZoneField control={control} deviceZone={deviceTimeZone()} />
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
