import { t } from '@lingui/core/macro';
import { useState } from 'react';

import Button from './Button';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

/** The first few `items` of a list in a card, and a button for more. `renderItem` gives each its key. */
export default function ShortList({ items, renderItem }) {
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  const hiddenCount = items.length - shownCount;
  return (
    <>
      {items.slice(0, shownCount).map((item) => renderItem(item))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          title={t`Show more (${hiddenCount})`}
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
    </>
  );
}
