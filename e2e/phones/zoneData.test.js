import assert from 'node:assert/strict';
import { test } from 'node:test';

import moment from 'moment-timezone';

import { timeZoneNames, zoneNamed } from '#rules';

import zoneData from '../../mobile/zoneData.js';

const [FIRST, LAST] = [Date.UTC(1969, 11, 31), Date.UTC(2100, 11, 31)];

test("the app's zones are the server's, at every change of the clocks from 1970 to 2100", () => {
  const { zones, links } = zoneData();
  const sources = new Map(zones.map((text) => [text.split('|')[0], new moment.tz.Zone(text)]));
  const sourceOf = new Map(links.map((link) => link.split('|').reverse()));
  assert.deepEqual([...sources.keys(), ...sourceOf.keys()].sort(), timeZoneNames());

  for (const name of timeZoneNames()) {
    const [inApp, onServer] = [sources.get(sourceOf.get(name) ?? name), zoneNamed(name)];
    const changes = [...inApp.untils, ...onServer.untils].filter((at) => at > FIRST && at < LAST);
    const times = [FIRST, LAST, ...changes.flatMap((at) => [at - 1, at])];
    const offsetsIn = (zone) => times.map((time) => zone.utcOffset(time));
    assert.deepEqual(offsetsIn(inApp), offsetsIn(onServer), name);
  }
});
