import { exportNameOf, NO_RECORDS } from '@team-attendance/rules';

import { formatCount } from '../../words/format';
import { Banner } from '../ui';

/** How the last export is going, or how it went. */
export default function ExportStatus({ job, status, error }) {
  if (status === 'idle') return null;
  if (error) return <Banner tone="red" title="No file was made" text={error.message} />;
  if (!job) return <Banner icon="hourglass-outline" title="Creating the file…" />;
  const rows = formatCount(job.rowCount, 'row');
  if (job.state === 'running') {
    return <Banner icon="hourglass-outline" title="Creating the file…" text={`${rows} so far`} />;
  }
  if (job.rowCount === 0) {
    return <Banner tone="amber" title={NO_RECORDS} text="The file has only its headers." />;
  }
  if (status === 'pending') {
    return <Banner icon="download-outline" title="Opening the file…" text={rows} />;
  }
  return (
    <Banner tone="green" title={`Exported ${rows}`} text={`${exportNameOf(job)}.${job.format}`} />
  );
}
