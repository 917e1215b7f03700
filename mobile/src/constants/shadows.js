export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 6px 16px rgba(11, 34, 83, 0.25)' },
};
