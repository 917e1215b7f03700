// A thread that turns a report's parts, a line of JSON each, into one file.
import { createWriteStream } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

import { jsonLinesIn } from '../jsonLines.js';

const { path, format, heading } = workerData;

const { write } = await import(`./${format}.js`);
const output = createWriteStream(path, { mode: 0o600, flush: true });
await write(jsonLinesIn(process.stdin), output, heading);
parentPort.postMessage('written');
