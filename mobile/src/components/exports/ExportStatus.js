import { NO_RECORDS } from '@team-attendance/rules';

import { formatCount } from '../../words/format';
import { Banner, explainFailure } from '../ui';

function titleOfFailure(job, error) {
  if (job?.state === 'done') return 'The file was made, but you do not have it yet';
  return job?.state === 'running' || error.mayBeSaved
    ? 'The file may have been made'
    : 'No file was made';
}

/**
 * How the last export (see useExport) is going, or how it went. A `warning` is about what it holds.
 * Before that it gives the `concernCount`, since on a phone their list is out of view.
 */
export default function ExportStatus({ exporting, warning, concernCount }) {
  const { job, status, error, data: fileName } = exporting;
  if (status === 'idle') {
    const text = `${formatCount(concernCount, 'thing')} to check first, under the form.`;
    return concernCount > 0 && <Banner tone="amber" text={text} />;
  }
  if (error) {
    const text = explainFailure(error, 'export');
    return <Banner tone="red" title={titleOfFailure(job, error)} text={text} />;
  }
  const rows = job && formatCount(job.rowCount, 'row');
  if (job?.state !== 'done') {
    return (
      <Banner icon="hourglass-outline" title="Creating the file…" text={rows && `${rows} so far`} />
    );
  }
  if (status === 'pending') {
    return <Banner icon="download-outline" title="Opening the file…" text={rows} />;
  }
  if (job.rowCount === 0) {
    const text = warning || 'There is nothing in these dates.';
    return <Banner tone="amber" title={NO_RECORDS} text={text} />;
  }
  return (
    <Banner
      tone={warning ? 'amber' : 'green'}
      title={`Exported ${rows}`}
      text={warning || fileName}
    />
  );
}
