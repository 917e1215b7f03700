import { t } from '@lingui/core/macro';
import { fields, MEND_REASONS, problemWith, refuseFuture, toInstant } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import TotalsPreview from '../../components/corrections/TotalsPreview';
import SitePicker from '../../components/sites/SitePicker';
import { clockTimeOf, readClockTime } from '../../components/time/clockTime';
import ClockTimeField from '../../components/time/ClockTimeField';
import { judgeClockTime, readBreakMinutes } from '../../components/time/typedTime';
import { FormSheet, ListRow, Text, TextField, toast } from '../../components/ui';
import { useEarlier } from '../../store/offline/useEarlier';
import { useNames } from '../../store/offline/useNames';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSession } from '../../store/session/SessionContext';
import { describeEntered, describeOutcome, earlierWords } from '../../words/earlier';
import { TAP_ICONS } from '../../words/punches';
import CrewOfMend from './CrewOfMend';

const firstValuesOf = (option, calendar) => ({
  when: option?.tappedAt
    ? clockTimeOf(option.tappedAt, calendar)
    : { date: option && calendar.dateOf(option.usual.to), time: '' },
  length: '',
});

const readLength = (typed) => readBreakMinutes(typed, 1);

function SwitchedTo({ onChoose, onClose }) {
  const sites = useSitePicker();
  return (
    <SitePicker allowNone allowNew title={t`Where did you go?`} {...{ sites, onChoose, onClose }} />
  );
}

/**
 * Asks when something really happened, and shows the hours that follow. No time is ever guessed.
 * It opens on the `first` option (see earlierOptions.js), or else on the choice among `options` and
 * `onOther`. One sheet serves both steps, because iOS cannot replace a sheet with another.
 */
export default function EarlierSheet({ first, options, detail, onOther, onClose }) {
  const { member, calendar } = useSession();
  const { siteOf } = useNames();
  const [option, setOption] = useState(first);
  const [site, setSite] = useState(null);
  const form = useForm({ defaultValues: firstValuesOf(first, calendar) });
  const [typed, length] = useWatch({ control: form.control, name: ['when', 'length'] });
  const hasLength = option?.asksLength && !problemWith(readLength, length);
  const { preview, save } = useEarlier(
    option,
    hasLength ? { lastedMin: readLength(length) } : site,
  );
  const lacksSite = option?.name === 'site_switch' && !site;

  function choose(chosen) {
    form.reset(firstValuesOf(chosen, calendar));
    setOption(chosen);
  }

  const other = onOther && (
    <ListRow
      flat
      icon="create-outline"
      tone="grey"
      title={t`Something else`}
      detail={t`A missed day, or any other fix`}
      onPress={onOther}
    />
  );

  if (!option || lacksSite) {
    return (
      <FormSheet
        form={form}
        icon="time-outline"
        title={t`What was earlier?`}
        footer={null}
        onClose={onClose}
      >
        {options.map((each) => (
          <ListRow
            key={each.name}
            flat
            icon={TAP_ICONS[each.tap.action]}
            title={earlierWords()[each.name].says}
            onPress={() => choose(each)}
          />
        ))}
        {other}
        {lacksSite && <SwitchedTo onChoose={setSite} onClose={() => setOption(null)} />}
      </FormSheet>
    );
  }

  const { name, within, usual, asksLength } = option;
  const isWhole = hasLength || !asksLength;
  const terms = {
    calendar,
    within,
    usual,
    meaning(at) {
      refuseFuture(toInstant(at), Date.now());
      return isWhole && describeEntered(name, at, preview(at).after);
    },
  };
  const { problem } = judgeClockTime(typed, terms);
  const outcome = isWhole && !problem && preview(readClockTime(typed, calendar));
  const isRefused = problem && !problemWith(fields.timeOfDay, typed.time);
  const namedSiteOf = (id) => ({
    ...siteOf(id),
    ...(id === site?.siteId && site.siteName && { name: site.siteName }),
  });
  const siteName = site && namedSiteOf(site.siteId).name;

  async function onSave({ when }) {
    const hasAsked = await save(readClockTime(when, calendar), MEND_REASONS[name]);
    if (hasAsked) toast(t`Your request is saved`);
  }

  return (
    <FormSheet
      form={form}
      icon="time-outline"
      title={earlierWords()[name].asked}
      detail={
        site ? t({ message: `To ${siteName}`, comment: 'The site that was switched to' }) : detail
      }
      saveTitle={outcome?.request ? t`Ask for this fix` : t`Save`}
      onSave={onSave}
      onClose={onClose}
    >
      <ClockTimeField
        autoFocus
        control={form.control}
        name="when"
        hidesDate={calendar.dateOf(within.from) === calendar.dateOf(within.to)}
        {...terms}
      />
      {asksLength && (
        <TextField
          control={form.control}
          name="length"
          rule={readLength}
          label={t`Break, in minutes`}
          keyboardType="number-pad"
        />
      )}
      {isRefused && other}
      {outcome && (
        <>
          <Text variant="detail">{describeOutcome(outcome, member)}</Text>
          <CrewOfMend outcome={outcome} />
          {(outcome.request ?? outcome).withMe && (
            <TotalsPreview {...outcome} isRequest={Boolean(outcome.request)} siteOf={namedSiteOf} />
          )}
        </>
      )}
    </FormSheet>
  );
}
