export const radii = { small: 8, control: 14, row: 20, card: 24, sheet: 28, round: 999 };
