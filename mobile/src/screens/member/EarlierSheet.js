import { DAY, problemWith } from '@team-attendance/rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import TotalsPreview from '../../components/corrections/TotalsPreview';
import SitePicker from '../../components/sites/SitePicker';
import { clockTimeOf, readClockTime } from '../../components/time/clockTime';
import ClockTimeField from '../../components/time/ClockTimeField';
import { FormSheet, ListRow, Text, toast } from '../../components/ui';
import { useEarlier } from '../../store/offline/useEarlier';
import { useNames } from '../../store/offline/useNames';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSession } from '../../store/session/SessionContext';
import {
  COUNTS_AT_ONCE,
  describeEntered,
  EARLIER_WORDS,
  NEEDS_APPROVAL,
} from '../../words/earlier';
import { TAP_ICONS } from '../../words/punches';

const firstValuesOf = (option, calendar) => ({
  when: option?.tappedAt
    ? clockTimeOf(option.tappedAt, calendar)
    : { date: option && calendar.dateOf(option.usual.to), time: '' },
});

function SwitchedTo({ onChoose, onClose }) {
  const sites = useSitePicker();
  return (
    <SitePicker allowNone allowNew title="Where did you go?" {...{ sites, onChoose, onClose }} />
  );
}

/**
 * Asks when something really happened, and shows the hours that follow. No time is ever guessed.
 * It opens on the `first` option (see earlierOptions.js), or else on the choice among `options` and
 * `onOther`. One sheet serves both steps, because iOS cannot replace a sheet with another.
 */
export default function EarlierSheet({ first, options, detail, onOther, onClose }) {
  const { calendar } = useSession();
  const { siteOf } = useNames();
  const [option, setOption] = useState(first);
  const [site, setSite] = useState(null);
  const form = useForm({ defaultValues: firstValuesOf(first, calendar) });
  const typed = useWatch({ control: form.control, name: 'when' });
  const { preview, save } = useEarlier(option, site);
  const lacksSite = option?.name === 'site_switch' && !site;

  function choose(chosen) {
    form.reset(firstValuesOf(chosen, calendar));
    setOption(chosen);
  }

  if (!option || lacksSite) {
    return (
      <FormSheet
        form={form}
        icon="time-outline"
        title="What was earlier?"
        footer={null}
        onClose={onClose}
      >
        {options.map((each) => (
          <ListRow
            key={each.name}
            flat
            icon={TAP_ICONS[each.name]}
            title={EARLIER_WORDS[each.name].says}
            onPress={() => choose(each)}
          />
        ))}
        {onOther && (
          <ListRow
            flat
            icon="create-outline"
            tone="grey"
            title="Something else"
            detail="A missed day, or any other fix"
            onPress={onOther}
          />
        )}
        {lacksSite && <SwitchedTo onChoose={setSite} onClose={() => setOption(null)} />}
      </FormSheet>
    );
  }

  const { name, within, usual } = option;
  const { says, asked } = EARLIER_WORDS[name];
  let outcome;
  problemWith(() => (outcome = preview(readClockTime(typed, calendar))));
  const namedSiteOf = (id) => ({
    ...siteOf(id),
    ...(id === site?.siteId && site.siteName && { name: site.siteName }),
  });

  async function onSave({ when }) {
    if (await save(readClockTime(when, calendar), says)) toast('Your request is saved');
  }

  return (
    <FormSheet
      form={form}
      icon="time-outline"
      title={asked}
      detail={site ? `To ${namedSiteOf(site.siteId).name}` : detail}
      saveTitle={outcome?.request ? 'Ask for this fix' : 'Save'}
      onSave={onSave}
      onClose={onClose}
    >
      <ClockTimeField
        autoFocus
        control={form.control}
        name="when"
        hidesDate={within.to - within.from < DAY}
        meaning={(at) => describeEntered(name, at, preview(at).after)}
        {...{ calendar, within, usual }}
      />
      {outcome && (
        <>
          <Text variant="detail">{outcome.request ? NEEDS_APPROVAL : COUNTS_AT_ONCE}</Text>
          <TotalsPreview {...outcome} isRequest={Boolean(outcome.request)} siteOf={namedSiteOf} />
        </>
      )}
    </FormSheet>
  );
}
