/**
 * The reason that a request from "Forgot to tap?" is stored with, in every language. These are codes,
 * which the app words when it shows them, and must never change: stored requests have them, and a
 * phone of 0.2.0 shows them as they are.
 */
export const MEND_REASONS = {
  clock_in: 'I started earlier',
  break_taken: 'I took a break',
  break_start: 'My break started earlier',
  break_end: 'My break ended earlier',
  arrive: 'I arrived earlier',
  site_switch: 'I switched site earlier',
  clock_out: 'I finished earlier',
  wrong_clock: "My phone's clock was wrong",
};
