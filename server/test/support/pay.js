import { addCrew, at, punch, TODAY } from './log.js';
import { ok } from './server.js';

/** `[date, workedMin]` of each line of a run or a preview, with a third `true` for an adjustment. */
export const linesOf = ({ members }) =>
  members.flatMap(({ lines }) =>
    lines.map(({ date, workedMin, isAdjustment }) =>
      isAdjustment ? [date, workedMin, true] : [date, workedMin],
    ),
  );

export const workedIn = ({ members }) => members.reduce((sum, one) => sum + one.workedMin, 0);

/** `addCrew`, with the office's calls. A `day` is one of March 2026. */
export async function addPaidCrew(server, settings) {
  const crew = await addCrew(server, settings);
  const { admin, send, correct } = crew;

  /** Sends a shift, and gives the ways to change it afterwards. */
  async function work(day, from = '08:00', to = '16:00', labels) {
    const shift = [punch('clock_in', at(from, day), labels), punch('clock_out', at(to, day))];
    await send(...shift);
    return {
      endAt: (time) => ok(correct({ op: 'edit', punchId: shift[1].id, deviceTime: at(time, day) })),
      void: () => ok(correct(...shift.map(({ id }) => ({ op: 'void', punchId: id })))),
    };
  }

  return {
    ...crew,
    work,
    preview: (query) => ok(admin.get('/pay-runs/next', { query: { through: TODAY, ...query } })),
    tryPay: (body, by = admin) => by.post('/pay-runs', { through: TODAY, ...body }),
    pay: (body, by = admin) => ok(by.post('/pay-runs', { through: TODAY, ...body })),
    undo: ({ id }, by = admin) => by.post(`/pay-runs/${id}/undo`),
    runs: async () => (await ok(admin.get('/pay-runs'))).payRuns,
  };
}
