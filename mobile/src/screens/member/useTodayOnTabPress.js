import { useEffect } from 'react';

/** Drops the route's `date` when its tab is pressed, so that the tab always opens on the present. */
export function useTodayOnTabPress(navigation) {
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.setParams({ date: undefined })),
    [navigation],
  );
}
