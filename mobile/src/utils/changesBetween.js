/** The values that differ from `before`. Saving only these leaves another admin's edits alone. */
export const changesBetween = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name]));
