import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

const ROOT = path.join(import.meta.dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');

/** Loads what Expo itself depends on. */
export const requireFromExpo = createRequire(
  createRequire(`${MOBILE}/`).resolve('expo/package.json'),
);

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'phones-'));
after(() => fs.rmSync(scratch, { recursive: true }));

const newFolder = () => fs.mkdtempSync(path.join(scratch, 'case-'));

/** Runs one of Expo's programs with `settings`, and none of this machine's own. */
export async function runExpo(program, args, { cwd, settings }) {
  const { PATH, HOME } = process.env;
  const env = {
    PATH,
    HOME,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  const script = requireFromExpo.resolve(`./bin/${program}`);
  return promisify(execFile)(process.execPath, [script, ...args], { cwd, env, maxBuffer: 2 ** 26 });
}

/** Resolves with the text of all the platform's scripts. */
export async function exportApp(platform, ...options) {
  const folder = newFolder();
  await runExpo('cli', ['export', '--platform', platform, '--output-dir', folder, ...options], {
    cwd: MOBILE,
  });
  const scripts = path.join(folder, '_expo/static/js', platform);
  return fs
    .readdirSync(scripts)
    .map((name) => fs.readFileSync(path.join(scripts, name), 'utf8'))
    .join('\n');
}

const BUILD_INPUTS = [
  'app.config.js',
  'assets',
  'lingui.config.js',
  'modules',
  'native',
  'package.json',
  'react-native.config.js',
  'src/words/catalogs',
  'src/words/languages.js',
];

/** A copy of what prebuild reads, plus `files` by name, so that the checkout stays untouched. */
export function copyProject(files = {}) {
  const root = newFolder();
  const mobile = path.join(root, 'mobile');
  for (const name of BUILD_INPUTS) {
    fs.cpSync(path.join(MOBILE, name), path.join(mobile, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(root, 'node_modules'));
  fs.symlinkSync(path.join(MOBILE, 'node_modules'), path.join(mobile, 'node_modules'));
  for (const [name, text] of Object.entries(files)) fs.writeFileSync(path.join(mobile, name), text);
  return mobile;
}

export async function askAutolinking(cwd, command, platform) {
  const { stdout } = await runExpo('autolinking', [command, '--json', '--platform', platform], {
    cwd,
  });
  return JSON.parse(stdout);
}

/** The folders of the packages whose native code goes into a build, by name. */
export async function linkedPackages(cwd, platform) {
  const list = (command) => askAutolinking(cwd, command, platform);
  const [expoModules, others] = await Promise.all([list('search'), list('react-native-config')]);
  return Object.fromEntries([
    ...Object.entries(expoModules).map(([name, module]) => [name, module.path]),
    ...Object.entries(others.dependencies).map(([name, module]) => [name, module.root]),
  ]);
}
