import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../ui';

/** The links under the punch buttons. Undo has its place kept, so nothing moves as it comes and goes. */
export default memo(function SecondThoughts({ canUndo, onUndo, onOpen }) {
  const link = { variant: 'quiet', style: styles.link };
  return (
    <Row spread gap={0}>
      <Button {...link} title={t`Forgot to tap?`} onPress={() => onOpen('earlier')} />
      {canUndo && <Button {...link} icon="arrow-undo-outline" title={t`Undo`} onPress={onUndo} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0, paddingVertical: 0 },
});
