import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

import { device } from '../../src/store/session/device';
import AndroidWidget from '../../src/widget/AndroidWidget';
import { startWidget } from '../../src/widget/startWidget';
import { testAsWidget } from './bothWidgets';
import { engine, idle, punchesOn, setClock, signIn } from './phone';

const INFO = { widgetName: 'PunchWidget', widgetId: 1, height: 180 };
let mockPicture;

// The library's Java side. Its JavaScript runs as it does on a phone.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, height: 180 }],
    drawWidgetById: ({ light }) => (mockPicture = light),
  },
}));

const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
startWidget(device);
const runTask = register.mock.lastCall[1]();

const nodesOf = (node) => [node, ...node.children.flatMap(nodesOf)];

async function look() {
  await idle();
  const all = nodesOf(mockPicture).map(({ props }) => props);
  const buttons = all
    .filter(({ clickAction }) => clickAction && clickAction !== 'OPEN_APP')
    .map(({ accessibilityLabel, clickAction, clickActionData }) => [
      accessibilityLabel,
      (madeAt = Date.now()) =>
        runTask({
          ...INFO,
          widgetAction: 'WIDGET_CLICK',
          clickAction,
          clickActionData: JSON.stringify({ ...clickActionData, madeAt }),
        }),
    ]);
  const texts = all.map(({ text }) => text).filter(Boolean);
  return {
    texts,
    buttons: Object.fromEntries(buttons),
    opensApp: all.some((each) => each.clickAction === 'OPEN_APP'),
  };
}

const wake = () => runTask({ ...INFO, widgetAction: 'WIDGET_UPDATE' });

testAsWidget({ look, wake });

test('a tap reaches the server before its task ends, with no screen open', async () => {
  const server = await signIn();
  await (await look()).buttons['Clock in']();
  expect(punchesOn(server)).toEqual(['08:00 clock_in widget']);
});

test('the tap is saved and drawn before the server answers', async () => {
  const server = await signIn();
  let hangUp;
  server.routes['POST /punches'] = () => new Promise((resolve) => (hangUp = () => resolve({})));
  (await look()).buttons['Clock in']();
  expect((await look()).texts.slice(0, 3)).toEqual(['Working', 'In at 08:00', 'Waiting to send']);
  server.offline = true;
  hangUp();
});

test('a tap that Android held back, or ran twice, counts once and at its own time', async () => {
  const server = await signIn();
  const { buttons } = await look();
  const madeAt = Date.now();
  setClock('08:09');
  await buttons['Clock in'](madeAt);
  setClock('08:20');
  await buttons['Clock in'](madeAt);
  expect(punchesOn(server)).toEqual(['08:00 clock_in widget']);
  expect((await look()).texts).toEqual(['Working', 'In at 08:00', 'Start break', 'Clock out']);
});

test('a stale button says that it did nothing', async () => {
  await signIn();
  await engine().tap({ action: 'clock_in' });
  const { buttons } = await look();
  setClock('12:00');
  await engine().tap({ action: 'break_start' });
  await idle();
  setClock('12:30');
  await buttons['Clock out']();
  expect((await look()).texts).toContain('Your status had changed. Check it and tap again');
});

test('a tap that cannot be stored says so', async () => {
  const server = await signIn();
  const { buttons } = await look();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await buttons['Clock in']();
  expect((await look()).texts.slice(0, 2)).toEqual([
    'Not started',
    'Not saved. Open the app to punch',
  ]);
  expect(server.punches).toEqual([]);
});

test('signed out, a tap opens the app', async () => {
  await wake();
  expect(await look()).toMatchObject({
    opensApp: true,
    texts: ['Team Attendance', 'Open the app to sign in'],
  });
});

/** The most that a node can need, in dp, with the phone's text at `fontScale`. */
function heightOf({ type, props, children }, fontScale) {
  // Roboto's line, with the padding that a TextView adds to the first and the last.
  const lineHeight = props.fontSize * (props.allowFontScaling ? fontScale : 1);
  if (type === 'TextWidget') return lineHeight * (1.17 * props.maxLines + 0.16);
  if (props.height > 0) return props.height;
  const heights = children.map((child) => heightOf(child, fontScale));
  const content =
    props.orientation === 'HORIZONTAL' ? Math.max(...heights) : heights.reduce((a, b) => a + b, 0);
  return content + (props.padding?.top ?? 0) + (props.padding?.bottom ?? 0);
}

test.each([110, 169, 170])('nothing is clipped in a widget %i dp high', (height) => {
  const view = {
    title: 'Working',
    color: '#FFFFFF',
    clockIn: 'In at 08:00',
    note: 'Waiting to send',
  };
  const buttons = [{ action: 'clock_out', label: 'Clock out', fill: '#FFFFFF', color: '#000000' }];
  for (const notice of [null, 'Not saved. Open the app to punch']) {
    const tree = buildWidgetTree(<AndroidWidget {...{ ...view, buttons, notice, height }} />);
    expect(nodesOf(tree).map(({ props }) => props.text)).toContain(notice ?? view.note);
    expect(heightOf(tree, 1.3)).toBeGreaterThan(80);
    expect(heightOf(tree, 1.3)).toBeLessThanOrEqual(height);
  }
});
