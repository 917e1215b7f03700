import { plural, t } from '@lingui/core/macro';

import { Banner, explainFailure } from '../ui';

function titleOfFailure(job, error) {
  if (job?.state === 'done') return t`The file was made, but you do not have it yet`;
  return job?.state === 'running' || error.mayBeSaved
    ? t`The file may have been made`
    : t`No file was made`;
}

/**
 * How the last export (see useExport) is going, or how it went. A `warning` is about what it holds.
 * Before that it gives the `concernCount`, since on a phone their list is out of view.
 */
export default function ExportStatus({ exporting, warning, concernCount }) {
  const { job, status, error, data: fileName } = exporting;
  if (status === 'idle') {
    const text = plural(concernCount, {
      one: '# thing to check first, under the form.',
      other: '# things to check first, under the form.',
    });
    return concernCount > 0 && <Banner tone="amber" text={text} />;
  }
  if (error) {
    const text = explainFailure(error, 'export');
    return <Banner tone="red" title={titleOfFailure(job, error)} text={text} />;
  }
  const rowCount = job?.rowCount;
  if (job?.state !== 'done') {
    const text = job && plural(rowCount, { one: '# row so far', other: '# rows so far' });
    return <Banner icon="hourglass-outline" title={t`Creating the file…`} text={text} />;
  }
  if (status === 'pending') {
    const text = plural(rowCount, { one: '# row', other: '# rows' });
    return <Banner icon="download-outline" title={t`Opening the file…`} text={text} />;
  }
  if (rowCount === 0) {
    const text = warning || t`There is nothing in these dates.`;
    return <Banner tone="amber" title={t`No records`} text={text} />;
  }
  return (
    <Banner
      tone={warning ? 'amber' : 'green'}
      title={plural(rowCount, { one: 'Exported # row', other: 'Exported # rows' })}
      text={warning || fileName}
    />
  );
}
