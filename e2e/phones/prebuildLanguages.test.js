import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import lingui from '../../mobile/lingui.config.js';
import { PERMISSION_TEXTS, WIDGET_TEXTS } from '../../mobile/native/systemWords.js';
import { catalogFile, readCatalog, speakerOf } from './catalogs.js';
import { copyProject, requireFromExpo, runExpo } from './project.js';

const { AndroidConfig, IOSConfig } = requireFromExpo('@expo/config-plugins');
const plist = requireFromExpo('@expo/plist').default;

describe('a build with one more catalog and one more row', () => {
  const folder = copyProject();
  const read = (file) => fs.readFileSync(path.join(folder, file), 'utf8');
  const languages = [...lingui.locales, 'fr'];
  const speakers = () => languages.map((language) => [language, speakerOf(language, folder)]);

  before(() => {
    const madeUp = Object.entries(readCatalog('en')).map(([id, entry]) => [
      id,
      { ...entry, translation: `L'été & "${entry.translation}"` },
    ]);
    const catalog = lingui.format.serialize(Object.fromEntries(madeUp), { locale: 'fr' });
    fs.writeFileSync(path.join(folder, catalogFile('fr')), catalog);
    fs.appendFileSync(path.join(folder, 'src/words/languages.js'), 'exports.LANGUAGES.fr = {};');
    return runExpo('cli', ['prebuild', '--no-install'], { cwd: folder });
  });

  test('every text that the system shows is in the catalog', () => {
    for (const english of Object.values({ ...PERMISSION_TEXTS, ...WIDGET_TEXTS })) {
      assert.match(speakerOf('fr', folder)(english), /^L'été/);
    }
  });

  test('both systems are told the languages', () => {
    const info = plist.parse(read('ios/TeamAttendance/Info.plist'));
    assert.deepEqual(info.CFBundleLocalizations, languages);
    const config = read('android/app/src/main/res/xml/locales_config.xml');
    assert.deepEqual(config.match(/(?<=android:name=")\w+/g), languages);
  });

  test('iOS asks for each permission in each language', () => {
    const info = plist.parse(read('ios/TeamAttendance/Info.plist'));
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    for (const [language, say] of speakers()) {
      const file = read(`ios/TeamAttendance/Supporting/${language}.lproj/InfoPlist.strings`);
      const lines = asked.map((key) => `${key} = ${JSON.stringify(say(info[key]))};`);
      assert.deepEqual(file.split('\n').sort(), lines.sort());
    }
  });

  test('iOS lists the widget in each language', () => {
    const source = read('ios/ExpoWidgetsTarget/PunchWidget.swift');
    const texts = source.match(/(?<=\.(configurationDisplayName|description)\(").*(?="\))/g);
    const { strings } = JSON.parse(read('ios/ExpoWidgetsTarget/Localizable.xcstrings'));
    assert.deepEqual(Object.keys(strings), texts);
    for (const [language, say] of speakers()) {
      const shown = texts.map((text) => strings[text].localizations[language].stringUnit.value);
      assert.deepEqual(
        shown,
        texts.map((text) => say(text)),
      );
    }
    const project = IOSConfig.XcodeUtils.getPbxproj(folder);
    const [uuid] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
    assert.match(JSON.stringify(project.pbxResourcesBuildPhaseObj(uuid)), /Localizable\.xcstrings/);
  });

  test('Android lists the widget in each language', async () => {
    async function stringsIn(values) {
      const file = path.join(folder, `android/app/src/main/res/${values}/strings.xml`);
      const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({ path: file });
      return Object.fromEntries(resources.string.map(({ $, _ }) => [$.name, _]));
    }
    const english = await stringsIn('values');
    assert.match(read('android/app/src/main/AndroidManifest.xml'), /label="@string\/widget_name"/);
    assert.equal(english.widget_punchwidget_description, '@string/widget_description');
    for (const [language, say] of speakers()) {
      const translated = await stringsIn(`values-b+${language}`);
      for (const name of ['widget_name', 'widget_description']) {
        assert.equal(translated[name], `"${say(english[name])}"`);
      }
    }
  });
});
