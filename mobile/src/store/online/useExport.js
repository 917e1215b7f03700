import { useMutation } from '@tanstack/react-query';
import { EXPORT_FORMATS, exportNameOf } from '@team-attendance/rules';
import { useEffect, useRef, useState } from 'react';

import { getExport, getExportFile, listUnsettledDays, postExport } from '../../api/exportCalls';
import { shareFile, sharePageAsPdf } from '../../platform/reportFiles';
import { useLiveQuery } from './useLiveQuery';

const POLL_MS = 1000;

/** The open shifts and flagged days of a period. */
export const useUnsettledDays = (period) =>
  useLiveQuery({
    queryKey: ['time', 'unsettled', period],
    queryFn: () => listUnsettledDays(period),
    meta: { saved: false },
  });

/** Fetches a finished job's file, and gives the function that hands it over. */
async function download(job) {
  const name = `${exportNameOf(job)}.${job.format}`;
  if (job.format === 'pdf') {
    const html = await getExportFile(job.id, 'text');
    return () => sharePageAsPdf({ name, html });
  }
  const bytes = await getExportFile(job.id, 'arraybuffer');
  const [mimeType] = EXPORT_FORMATS[job.format].contentType.split(';');
  return () => shareFile({ name, mimeType, bytes });
}

/**
 * A mutation that has the server write a report, then opens the share sheet with its file.
 * `job` is the report as the server last described it.
 */
export function useExport() {
  const [job, setJob] = useState(null);
  const isOnScreen = useRef(false);
  useEffect(() => {
    isOnScreen.current = true;
    return () => (isOnScreen.current = false);
  }, []);

  async function exportReport(request) {
    setJob(null);
    let latest = await postExport(request);
    setJob(latest);
    while (latest.state === 'running') {
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
      if (!isOnScreen.current) return;
      latest = await getExport(latest.id);
      setJob(latest);
    }
    if (latest.state === 'failed') throw new Error('The server could not finish it. Try again.');
    const share = await download(latest);
    if (isOnScreen.current) await share();
  }

  return { job, ...useMutation({ mutationFn: exportReport }) };
}
