import { t } from '@lingui/core/macro';

const FLAG_WORDS = {
  fix_requested: () => ({
    title: t`Fix requested`,
    detail: t`A request waits for an answer.`,
    pay: t`Nothing moves until it is approved.`,
  }),
  two_versions: () => ({
    title: t`Two versions`,
    detail: t`Two people recorded this day differently.`,
    pay: t`Until one is kept, the earlier punch counts and every break comes off.`,
  }),
  rejected_punch: () => ({
    title: t`Rejected punch`,
    detail: t`A punch could not be counted.`,
    pay: t`The day is paid as if it had not been made.`,
    reason: t`A punch was not counted`,
  }),
  missing_clock_out: () => ({
    title: t`Missing clock-out`,
    detail: t`A shift was never closed.`,
    pay: t`Nothing after its last punch is paid.`,
    mend: t`Add the clock-out`,
    reason: t`The clock-out was not punched`,
  }),
  long_shift: () => ({
    title: t`Long shift`,
    detail: t`A shift lasted longer than the longest normal one.`,
    pay: t`All of it is paid, apart from unpaid breaks.`,
    reason: t`The clock-out was punched late`,
  }),
  long_break: () => ({
    title: t`Long break`,
    detail: t`A break lasted over 2 hours.`,
    pay: t`None of it is paid.`,
    mend: t`Add the break's end`,
    reason: t`The break's end was not punched in time`,
  }),
  long_travel: () => ({
    title: t`Long trip`,
    detail: t`A trip of over 3 hours ended with no arrival.`,
    pay: t`All of it is paid as travel, and none as time on site.`,
    mend: t`Add the arrival`,
    reason: t`The arrival was not punched`,
  }),
  far_from_site: () => ({
    title: t`Far from the site`,
    detail: t`A clock-in was made over 500 m from its site.`,
    pay: t`The time is paid, and counts for that site.`,
    reason: t`The wrong site was chosen`,
  }),
  clock_skew: () => ({
    title: t`Phone clock wrong`,
    detail: t`The phone's clock was over 5 minutes off.`,
    pay: t`The time shown is the one that is paid.`,
    reason: t`The phone's clock was wrong`,
  }),
  time_entered: () => ({
    title: t`Time entered`,
    detail: t`A punch has a time other than when it was tapped.`,
    pay: t`The time shown is the one that is paid.`,
  }),
  late_arrival: () => ({
    title: t`Sent late`,
    detail: t`A punch or its labels reached the server over 48 hours late, or after its sender lost the right to make it.`,
    pay: t`It counts as sent.`,
  }),
  own_edit: () => ({
    title: t`Own correction`,
    detail: t`An admin corrected their own day.`,
    pay: t`It counts, and a second person has to accept it.`,
  }),
  restored: () => ({
    title: t`Sent again`,
    detail: t`A phone sent a punch that the server had lost.`,
    pay: t`It counts as the member last saw it.`,
  }),
};

/**
 * A flag's `title`, what happened (`detail`) and what that does to the hours (`pay`). `mend` is the button that
 * adds the punch it lacks, and `reason` is filled in for whoever mends it. A newer server may send an unknown flag.
 */
export const wordsOfFlag = (flag) =>
  FLAG_WORDS[flag]?.() ?? { title: t`Needs a look`, detail: t`Update the app to see why.` };

export const titleOfFlag = (flag) => wordsOfFlag(flag).title;
