import { Refusal } from '@team-attendance/rules';

import { apiErrorFrom } from '../src/api/errors';
import { explainFailure } from '../src/platform/failures';
import { wordRefusal } from '../src/words/refusals';

const refusedWith = (data) => apiErrorFrom({ response: { status: 409, data } });

test('a known reason is worded from the catalog, with its times as the phone writes them', () => {
  const error = refusedWith({
    error: 'conflict',
    message: 'The server’s English',
    reason: 'correction:inside_break',
    values: { type: 'clock_out', dateTime: '2026-03-10 12:45', time: '12:00' },
  });
  expect(explainFailure(error)).toBe(
    'The clock out at Tue, Mar 10, 12:45 would be inside the break from 12:00.',
  );
});

test('a refusal of another release, or a screen’s own, is shown as it came', () => {
  const message = 'As {it} came';
  for (const reason of [undefined, 'later:reason']) {
    expect(explainFailure(refusedWith({ error: 'conflict', reason, message }))).toBe(message);
  }
  expect(wordRefusal({ code: 'invalid', message })).toBe(message);
  expect(explainFailure(new Refusal('conflict', message))).toBe(message);
});
