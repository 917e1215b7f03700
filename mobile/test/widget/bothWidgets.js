import { device, syncDevice } from '../../src/store/session/device';
import { plantSpanish, setPhone } from '../phoneSettings';
import { engine, idle, moveClock, punchesOn, setClock, signIn } from './phone';

/**
 * What holds on both phones. `widget.look()` resolves with what is on show: `texts`, and `buttons`,
 * a function per label that taps it, even once stale. `widget.wake()` is the system's own redraw.
 */
export function testAsWidget(widget) {
  const texts = async () => (await widget.look()).texts;

  async function tapAt(time, label) {
    setClock(time);
    await (await widget.look()).buttons[label]();
  }

  async function tapInAppAt(time, request) {
    setClock(time);
    await engine().tap(request);
    await idle();
  }

  async function sentTo(server) {
    await syncDevice();
    return punchesOn(server);
  }

  test('it takes up the phone’s language and clock, also for its own taps', async () => {
    await plantSpanish({ 'Clock in': ['Entrar'], 'In at {time}': [['time'], ': entrada'] });
    const server = await signIn();
    server.offline = true;
    await setPhone('es-ES', { uses24hourClock: false });
    await tapAt('17:30', 'Entrar');
    expect((await texts())[1]).toMatch(/^5:30\sp\.\sm\.: entrada$/);
    await setPhone('en-GB', { uses24hourClock: true });
    expect((await texts()).slice(0, 2)).toEqual(['Working', 'In at 17:30']);
  });

  test('a whole day is punched from the widget, with each tap keeping its time', async () => {
    const server = await signIn();
    server.offline = true;
    const note = expect.stringMatching(/send/);
    expect(await texts()).toEqual(['Not started', 'Clock in', 'Clock in with travel']);
    await tapAt('07:30', 'Clock in with travel');
    expect(await texts()).toEqual([
      'Traveling',
      'In at 07:30',
      note,
      'Arrive at site',
      'Clock out',
    ]);
    await tapAt('08:10', 'Arrive at site');
    expect(await texts()).toEqual(['Working', 'In at 07:30', note, 'Start break', 'Clock out']);
    await tapAt('12:00', 'Start break');
    expect(await texts()).toEqual(['On break', 'In at 07:30', note, 'End break', 'Clock out']);
    await tapAt('13:00', 'End break');
    await tapAt('18:00', 'Clock out');

    setClock('21:00');
    server.offline = false;
    expect(await sentTo(server)).toEqual([
      '07:30 clock_in widget',
      '07:30 travel_start widget',
      '08:10 arrive widget',
      '12:00 break_start widget',
      '13:00 break_end widget',
      '18:00 clock_out widget',
    ]);
    expect(await texts()).toEqual(['Done', 'In at 07:30', 'Clock in', 'Clock in with travel']);
  });

  test('taps get the site and vehicle that they would get in the app', async () => {
    const server = await signIn();
    await engine().chooseForNextShift({ siteId: 'yard', vehicleId: 'van' });
    await tapAt('07:30', 'Clock in with travel');
    await tapAt('08:10', 'Arrive at site');
    await syncDevice();
    const atYard = expect.objectContaining({ siteId: 'yard', vehicleId: 'van' });
    expect(server.punches).toEqual([atYard, atYard, atYard]);
  });

  test('an arrival keeps the work type of the trip', async () => {
    const server = await signIn();
    await tapInAppAt('07:30', { action: 'clock_in_with_travel', workType: 'Paving' });
    await tapAt('08:10', 'Arrive at site');
    await syncDevice();
    expect(server.punches.at(-1)).toMatchObject({ type: 'arrive', workType: 'Paving' });
  });

  test('it follows punches made in the app', async () => {
    await signIn();
    await tapInAppAt('08:02', { action: 'clock_in' });
    expect(await texts()).toEqual(['Working', 'In at 08:02', 'Start break', 'Clock out']);
    await tapInAppAt('12:00', { action: 'break_start' });
    expect(await texts()).toContain('On break');
  });

  test('travel is offered only when switched on, and no clock-in after deactivation', async () => {
    const server = await signIn('mia', { org: { travelEnabled: false } });
    expect(await texts()).toEqual(['Not started', 'Clock in']);
    server.member = { ...server.member, active: false };
    await syncDevice();
    expect(await texts()).toEqual(['Not started']);
  });

  test('a double tap makes one punch, even when the second lands on the next button', async () => {
    const server = await signIn();
    const { buttons } = await widget.look();
    await Promise.all([buttons['Clock in'](), buttons['Clock in']()]);
    moveClock(300);
    await (await widget.look()).buttons['Start break']();
    expect(await sentTo(server)).toEqual(['08:00 clock_in widget']);
  });

  test('a stale button makes no punch, even where its own would be allowed again', async () => {
    const server = await signIn();
    const { buttons } = await widget.look();
    await tapInAppAt('08:00', { action: 'clock_in' });
    setClock('09:00');
    await buttons['Clock in']();
    await tapInAppAt('17:00', { action: 'clock_out' });
    setClock('17:05');
    await buttons['Clock in']();
    expect(await sentTo(server)).toEqual(['08:00 clock_in app', '17:00 clock_out app']);
  });

  test.each(['app', 'widget'])(
    'app and widget at once make one punch (%s first)',
    async (first) => {
      const server = await signIn();
      const { buttons } = await widget.look();
      const taps = [() => engine().tap({ action: 'clock_in' }), buttons['Clock in']];
      await Promise.allSettled((first === 'app' ? taps : taps.reverse()).map((tap) => tap()));
      expect(await sentTo(server)).toEqual([expect.stringMatching(/^08:00 clock_in/)]);
    },
  );

  test('a tap with the clock set back still follows the punch before it', async () => {
    const server = await signIn();
    await tapAt('08:00', 'Clock in');
    await tapAt('06:00', 'Clock out');
    await syncDevice();
    expect(server.punches[1]).toMatchObject({
      type: 'clock_out',
      deviceTime: '2027-03-10T07:00:00.001Z',
      tappedAt: '2027-03-10T05:00:00.000Z',
    });
  });

  async function titleAt(time, date) {
    setClock(time, date);
    await widget.wake();
    return (await texts())[0];
  }

  test("Done turns to Not started at the team's midnight", async () => {
    await signIn();
    await tapAt('08:00', 'Clock in');
    await tapAt('17:00', 'Clock out');
    expect(await titleAt('23:59')).toBe('Done');
    expect(await titleAt('00:00', '2027-03-11')).toBe('Not started');
  });

  test('a night shift is followed past midnight, until it is overdue', async () => {
    const server = await signIn();
    await tapAt('22:00', 'Clock in');
    expect(await titleAt('13:59', '2027-03-11')).toBe('Working');
    const { buttons } = await widget.look();
    setClock('14:00', '2027-03-11');
    await buttons['Clock out']();
    expect(await titleAt('14:00', '2027-03-11')).toBe('Not started');
    expect(await texts()).toContain('Open the app to close your last shift');
    expect(await sentTo(server)).toEqual(['22:00 clock_in widget']);
  });

  test('while a clock-in waits for the last clock-out, it offers no more than Home', async () => {
    await signIn();
    await tapAt('18:00', 'Clock in');
    await syncDevice();
    setClock('07:00', '2027-03-11');
    expect(await texts()).toContain('Clock out');
    await engine().tap({ action: 'clock_in', afterLongShift: true });
    await idle();
    expect(await texts()).toContain('Open the app to close your last shift');
    expect((await widget.look()).buttons).toEqual({});
  });

  test("a shift is followed for as long as the member's own longest one", async () => {
    const hours = { stdStart: null, stdEnd: null, longestShiftHours: 25 };
    const server = await signIn('mia', {
      member: { hoursHistory: [{ from: '2027-01-01', hours }] },
    });
    await tapAt('08:00', 'Clock in');
    expect(await titleAt('02:00', '2027-03-11')).toBe('Working');
    setClock('08:00', '2027-03-11');
    await (await widget.look()).buttons['Clock out']();
    expect(await sentTo(server)).toEqual(['08:00 clock_in widget', '08:00 clock_out widget']);
  });

  test('with a crew it shows their status, and leaves the punching to the app', async () => {
    const server = await signIn('mia', { member: { leadsCrew: true }, crew: ['omar'] });
    const { buttons } = await widget.look();
    await engine().chooseCrew(['omar'], { withMe: false });
    await idle();
    await buttons['Clock in']();
    server.offline = true;
    await tapInAppAt('08:05', { action: 'clock_in' });
    expect(await texts()).toEqual([
      'Working',
      'In at 08:05',
      'Open the app to punch for your crew',
    ]);
    expect(
      engine()
        .getState()
        .entries.map(({ kind }) => kind),
    ).toEqual(['crew_punches']);
    await tapInAppAt('16:00', { action: 'clock_out' });
    expect(Object.keys((await widget.look()).buttons)).toContain('Clock in');
  });

  test("signed out, it shows nobody's data", async () => {
    await signIn();
    await tapAt('08:00', 'Clock in');
    await device.signOut();
    expect(await texts()).toEqual(['Team Attendance', 'Open the app to sign in']);
  });

  test('a button drawn for one member never punches for the next', async () => {
    await signIn('mia');
    const { buttons } = await widget.look();
    await device.signOut();
    await buttons['Clock in']();
    const noahs = await signIn('noah');
    await buttons['Clock in']();
    expect(await sentTo(noahs)).toEqual([]);
    expect((await texts())[0]).toBe('Not started');
  });
}
