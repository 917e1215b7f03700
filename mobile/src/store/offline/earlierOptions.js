import { DAY, HOUR, idOfShift, MINUTE, openEndOf, OVERDUE_GRACE } from '@team-attendance/rules';

// An option is one thing that can have been earlier: its `name` (see earlierWords), the `tap` that
// takes the time, and the spans in which that must lie (`within`) and is expected (`usual`).
// A break that was never tapped also `asksLength`.

const LATEST_START = 12 * HOUR;

/** The clock-out that a shift lacks; `end` is from `openEndOf`. */
export function clockOutOption(end, now) {
  const { id, from, longAt, clockInAt } = end;
  const to = Math.min(end.to, now);
  const usualTo = Math.min(clockInAt ?? to, to, Math.max(longAt, from + OVERDUE_GRACE));
  return {
    name: 'clock_out',
    tap: { action: 'clock_out', shiftId: id },
    within: { from, to },
    usual: { from, to: usualTo },
  };
}

/**
 * The true time of the first of the `steps` that a wrong clock has dated ahead. The phone knows it, as
 * `tappedAt`, if that punch was only held behind another.
 */
export function wrongClockOption(steps, now) {
  const tapTimes = steps.map(({ punch }) => Date.parse(punch.tappedAt));
  const to = Math.min(now, ...tapTimes.filter(Boolean));
  return {
    name: 'wrong_clock',
    steps,
    tappedAt: tapTimes[0] < steps[0].time ? tapTimes[0] : null,
    within: { from: to - DAY + MINUTE, to },
    usual: { from: to - LATEST_START, to },
  };
}

const optionOf = (action, within, usual = within) => ({
  name: action,
  tap: { action },
  within,
  usual,
});

function startOption(shift, status, now) {
  const last = shift?.steps.at(-1).time ?? 0;
  const isThisShift = status !== 'not_started';
  // After a clock-out, the time itself says whether that shift is meant or a new one.
  const to = isThisShift && status !== 'done' ? Math.min(shift.start, now) : now;
  const from = isThisShift
    ? Math.min(shift.start, now) - LATEST_START
    : Math.max(last, now - DAY + MINUTE);
  const usualFrom = Math.max(
    from,
    Math.min(isThisShift ? shift.start : now, now) - LATEST_START / 2,
  );
  // Between a finished shift and one that could still be running, a start is unlikely.
  const except = status === 'done' && { from: shift.start, to: now - LATEST_START };
  return optionOf('clock_in', { from, to }, { from: usualFrom, to, except });
}

/** What can have been earlier, given Home's shift (see useShift), the likeliest first. */
export function earlierOptions({ replay, status, question, now }) {
  const shift = replay.shifts.at(-1);
  const start = startOption(shift, status, now);
  const end = shift && openEndOf(replay, idOfShift(shift));
  if (status === 'not_started') return end ? [clockOutOption(end, now), start] : [start];

  const { steps } = shift;
  const to = end ? now : Math.min(now, steps.at(-1).time);
  const since = (type) => steps.find(({ punch }) => punch.type === type)?.time;
  const inShift = (action, from) => from !== undefined && optionOf(action, { from, to });
  const breakEnd = inShift('break_end', since('break_start'));
  const arrive = inShift('arrive', since('travel_start'));
  const likeliest = { on_break: breakEnd, traveling: arrive }[status];
  const finish = end
    ? clockOutOption(end, now)
    : clockOutOption({ from: steps.at(-2).time, to, longAt: shift.longAt }, now);
  const breakStart = status === 'on_break' && inShift('break_start', steps.at(-2).time);
  const breakTaken = {
    ...inShift('break_start', shift.start),
    name: 'break_taken',
    asksLength: true,
  };
  const within = [breakStart, breakTaken, breakEnd, arrive, inShift('site_switch', shift.start)];
  // Under Home's question, "I started" would mean today and yet move the old shift's clock-in.
  const options = question ? [finish, ...within] : [likeliest, start, ...within, finish];
  return [...new Set(options)].filter(Boolean);
}
