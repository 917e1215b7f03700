import assert from 'node:assert/strict';

import { signIn, THE_DAY } from './steps.js';

/** A lead takes two people through a day with no signal. One leaves early, and the app is killed after each tap. */
export async function crewDay({ phone, team, setClock }) {
  const lena = await team.addMember('Lena');
  await team.owner.post(`/members/${lena.memberId}`, { leadsCrew: true });
  const ids = [lena.memberId];
  for (const displayName of ['Ben', 'Cem'])
    ids.push((await team.owner.post('/members', { displayName })).id);
  await signIn(phone, lena);
  phone.setSignal(false);

  for (const [time, taps, pending] of [
    ['08:00', [/^With you/, /Ben/, /Cem/, 'Done', 'Clock in (3)'], 1],
    ['12:00', ['Start break (3)'], 2],
    ['12:30', ['End break (3)'], 3],
    ['15:00', [/^With you/, /^(?!With you).*Ben/, /^Clock out now/], 4],
    ['17:00', ['Clock out (2)'], 5],
  ]) {
    setClock(time);
    for (const label of taps) await phone.tap(label);
    await phone.see(`${pending} pending`);
    phone.kill();
    phone.launch();
  }
  await phone.see('Done');

  phone.setSignal(true);
  await phone.see('All sent');
  async function hoursOf(memberId) {
    const { days } = await team.owner.get(`/days?memberId=${memberId}&${THE_DAY}`);
    // To the half hour, since the clock runs on while a journey does.
    return [days[0].status, Math.round(days[0].workedMin / 30) / 2];
  }
  assert.deepEqual(
    await Promise.all(ids.map(hoursOf)),
    [8.5, 6.5, 8.5].map((hours) => ['done', hours]),
  );
}
