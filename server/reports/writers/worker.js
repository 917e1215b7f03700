// A thread that turns a report's parts, a line of JSON each, into one file.
import { createWriteStream } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

const { path, format, heading } = workerData;

// readline would read far ahead of a slow writer.
async function* partsIn(input) {
  let rest = '';
  for await (const text of input.setEncoding('utf8')) {
    const lines = (rest + text).split('\n');
    rest = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
}

const { write } = await import(`./${format}.js`);
await write(partsIn(process.stdin), createWriteStream(path, { mode: 0o600, flush: true }), heading);
parentPort.postMessage('written');
