import fs from 'node:fs';
import path from 'node:path';

test('the patch keeps taps under the key that the stand-in and the app use', () => {
  const folder = path.join(__dirname, '../../native/patches');
  const name = fs.readdirSync(folder).find((each) => each.startsWith('expo-widgets'));
  const patch = fs.readFileSync(path.join(folder, name), 'utf8');
  expect(patch).toContain('"__expo_widgets_\\(name)Taps_timeline"');
  expect(patch).toMatch(/^-.*WidgetsStorage.set\(newTimeline/m);
});
