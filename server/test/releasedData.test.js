import { test } from 'node:test';

import { assertAnswersAsReleased, copyReleasedData, openReleasedData } from './support/release.js';

test("the first release's data folder opens with every figure unchanged", async () => {
  await assertAnswersAsReleased(await openReleasedData(await copyReleasedData()));
});
