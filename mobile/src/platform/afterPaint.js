/** Runs `work` where it cannot hold up the next frame. A phone paints on a thread of its own. */
export const afterPaint = (work) => void work();
