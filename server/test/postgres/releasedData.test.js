import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runCommand } from '../support/processes.js';
import { assertAnswersAsReleased, copyReleasedData, openReleasedData } from '../support/release.js';

test("the first release's data has every figure unchanged after copy-to-postgres", async () => {
  const storage = await copyReleasedData({ postgres: true });
  const { code, output } = await runCommand(storage, ['copy-to-postgres']);
  assert.equal(code, 0, output);
  await assertAnswersAsReleased(await openReleasedData(storage));
});
