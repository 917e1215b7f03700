import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { EXPORT_FORMATS, exportNameOf, Refusal } from '@team-attendance/rules';
import { useEffect, useRef, useState } from 'react';

import { getExport, getExportFile, postExport } from '../../api/exportCalls';
import { newId } from '../../platform/ids';
import { shareFile, sharePageAsPdf } from '../../platform/reportFiles';

const POLL_MS = 1000;
// A long label keeps its start, the client's name, and its end, which tells their sites apart.
const LABEL_START = 32;
const LABEL_END = 16;

function cutInTheMiddle(text) {
  const letters = [...text];
  if (letters.length <= LABEL_START + LABEL_END) return text;
  return [...letters.slice(0, LABEL_START), '-', ...letters.slice(-LABEL_END)].join('');
}

/** One client's file has their site in its name, so that it is not sent to another. */
function fileNameOf(job, label = '') {
  const safe = label.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  return `${[exportNameOf(job), cutInTheMiddle(safe)].filter(Boolean).join('_')}.${job.format}`;
}

/** Fetches a finished job's file, and gives the function that hands it over. */
async function download(job, name) {
  if (job.format === 'pdf') {
    const html = await getExportFile(job, 'text');
    return () => sharePageAsPdf({ name, html });
  }
  const bytes = await getExportFile(job, 'arraybuffer');
  const [mimeType] = EXPORT_FORMATS[job.format].contentType.split(';');
  return () => shareFile({ name, mimeType, bytes });
}

const refusalOf = ({ failure }) =>
  failure
    ? new Refusal(failure.error, failure.reason, failure.values, failure.message)
    : new Refusal('export_failed', t`The server could not finish it. Try again.`);

/**
 * A mutation of `{request, label}` that has the server write a report, calls
 * `onWritten`, and opens the share sheet with the file. It resolves with the file's name. `job` is the
 * report as the server last described it.
 */
export function useExport({ onWritten } = {}) {
  const [job, setJob] = useState(null);
  const isOnScreen = useRef(false);
  useEffect(() => {
    isOnScreen.current = true;
    return () => (isOnScreen.current = false);
  }, []);

  async function exportReport({ request, label }) {
    setJob(null);
    let latest = await postExport({ ...request, id: newId() });
    setJob(latest);
    while (latest.state === 'running') {
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
      if (!isOnScreen.current) return null;
      latest = await getExport(latest.id);
      setJob(latest);
    }
    if (latest.state === 'failed') throw refusalOf(latest);

    const name = fileNameOf(latest, label);
    const [share] = await Promise.all([download(latest, name), onWritten?.()]);
    if (isOnScreen.current) await share();
    return name;
  }

  return { job, ...useMutation({ mutationFn: exportReport }) };
}
