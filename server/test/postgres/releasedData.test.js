import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runCommand } from '../support/processes.js';
import {
  assertAnswersAsReleased,
  copyReleasedData,
  openReleasedData,
  RELEASES,
} from '../support/release.js';

for (const version of RELEASES) {
  test(`the data of ${version} has every figure unchanged after copy-to-postgres`, async () => {
    const storage = await copyReleasedData(version, { postgres: true });
    const { code, output } = await runCommand(storage, ['copy-to-postgres']);
    assert.equal(code, 0, output);
    await assertAnswersAsReleased(await openReleasedData(version, storage));
  });
}
