import { t } from '@lingui/core/macro';

import { Banner, explainFailure } from '../ui';

function titleOfFailure({ mayBeSaved, code }) {
  if (mayBeSaved) return t`The run may have been made`;
  return code === 'conflict' ? t`The hours have changed` : t`Nothing was paid`;
}

function describeFailure(error) {
  if (error.mayBeSaved) return t`Look under Earlier runs once you have a signal.`;
  if (error.code === 'conflict') return t`Nothing was paid. Look at the new totals, and pay again.`;
  return explainFailure(error, 'pay-run');
}

/** How `paying` went, and then the making of its `file`. */
export default function PayStatus({ paying, file, onRetryFile, onDismiss }) {
  const { error, data: run } = paying;
  if (error) {
    return <Banner tone="red" title={titleOfFailure(error)} text={describeFailure(error)} />;
  }
  if (!run) return null;
  const { number } = run;
  if (file.error) {
    return (
      <Banner
        tone="red"
        title={t`Run ${number} was made, but you do not have its file yet`}
        text={explainFailure(file.error, 'export')}
        action={{ title: t`Try again`, onPress: onRetryFile }}
      />
    );
  }
  return (
    <Banner
      tone="green"
      title={t`Run ${number} was made`}
      text={file.data ?? t`Creating its file…`}
      onDismiss={file.data ? onDismiss : undefined}
    />
  );
}
