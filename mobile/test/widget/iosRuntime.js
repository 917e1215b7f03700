import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

/** The script that runs inside the iOS widget, built as expo-widgets' Xcode step builds it. */
export function buildIosRuntime(mobileFolder) {
  const { resolve } = createRequire(path.join(mobileFolder, 'package.json'));
  const library = path.dirname(resolve('expo-widgets/package.json'));
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'widget-runtime-'));
  const bundle = path.join(folder, 'runtime.js');
  const options = [
    '--platform',
    'ios',
    '--dev',
    'false',
    '--skip-server',
    '--bundle-output',
    bundle,
  ];
  const entry = ['--entry-file', path.join(library, 'bundle/index.ts')];
  try {
    execFileSync(
      process.execPath,
      [resolve('expo/bin/cli'), 'export:embed', ...options, ...entry],
      {
        cwd: mobileFolder,
        stdio: 'pipe',
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_OVERRIDE_METRO_CONFIG: path.join(library, 'metro.config.js'),
        },
      },
    );
    return fs.readFileSync(bundle, 'utf8');
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

/** What Utils.swift tells a widget about an untinted home screen, from iOS 17 on. */
export const HOME_SCREEN = {
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

const nodesOf = (node) => (node ? [node, ...[node.props.children].flat().flatMap(nodesOf)] : []);

const textsOf = (node) =>
  nodesOf(node)
    .map(({ props }) => props.text)
    .filter(Boolean);

/** Runs a widget's `layout` text in a bare context, as WidgetsJSRuntime.swift does. */
export function runIosWidget(runtime, layout, now = () => Date.now()) {
  const context = vm.createContext({ hostNow: now });
  vm.runInContext(`Date.now = hostNow; ${runtime}\n;__expoWidgetLayout = (${layout})`, context);
  return {
    draw(props, environment = HOME_SCREEN) {
      const root = context.__expoWidgetRender(props, environment);
      const buttons = nodesOf(root).filter(({ type }) => type === 'Button');
      const targets = Object.fromEntries(
        buttons.map((each) => [textsOf(each)[0], each.props.target]),
      );
      return { texts: textsOf(root), targets, root, buttons };
    },
    /** The props that the tap changes, if any. */
    press: (props, target) => context.__expoWidgetHandlePress(props, { ...HOME_SCREEN, target }),
  };
}

const WIDGET = 'PunchWidget';
const TAPPED = `${WIDGET}Taps`;

/** What app and widget share in UserDefaults, as the library's Swift keeps it with our patch. */
export function createSharedDefaults() {
  const [layouts, timelines] = [{}, {}];
  const propsOf = (name) => timelines[name]?.[0].props;
  const propsOnShow = () => ({ ...propsOf(WIDGET), ...propsOf(TAPPED) });

  const defaults = {
    timelines,
    propsOnShow,
    layout: () => layouts[WIDGET],
    /** Runs in the instant before each of the app's writes. */
    beforeWrite: () => {},

    /** The app's side, as in WidgetObject.swift. */
    Widget: class {
      constructor(name, layout) {
        this.name = name;
        layouts[name] = layout;
      }

      getTimeline = async () => structuredClone(timelines[this.name] ?? []);

      updateTimeline(entries) {
        defaults.beforeWrite();
        timelines[this.name] = structuredClone(entries);
      }
    },

    /** A tap, as in AppIntent.swift, which the app hears nothing of. Gives the props that it changed. */
    press(extension, target) {
      const changed = extension.press(propsOnShow(), target);
      const props = { ...propsOf(TAPPED), ...changed };
      if (changed) timelines[TAPPED] = [{ timestamp: Date.now(), props }];
      return changed;
    },
  };
  return defaults;
}
