import { colors } from './colors';
import { radii } from './radii';
import { spacing } from './spacing';

export const surfaces = {
  /** The white box of a list's row. */
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
};
