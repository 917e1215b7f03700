export const colors = {
  night: '#0F172A',
  navy: '#0B2253',
  primary: '#173B8C',
  tint: '#EEF4FF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  borderStrong: '#94A3B8',
  text: '#0F172A',
  detail: '#475569',
  hint: '#64748B',
  green: '#15803D',
  amber: '#B45309',
  red: '#DC2626',
  onDark: '#FFFFFF',
  onDarkDetail: '#C7D5F0',
  glass: 'rgba(255, 255, 255, 0.14)',
  shade: 'rgba(11, 34, 83, 0.55)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  clear: 'transparent',
};

/** Coloured text on its own tint. `bright` is the same hue for marks on navy. */
export const tones = {
  navy: { text: colors.primary, tint: colors.tint, border: '#DBEAFE', bright: '#93C5FD' },
  green: { text: colors.green, tint: '#F0FDF4', border: '#BBF7D0', bright: '#4ADE80' },
  amber: { text: colors.amber, tint: '#FFFBEB', border: '#FDE68A', bright: '#FBBF24' },
  red: { text: colors.red, tint: '#FFF7F7', border: '#FECACA', bright: '#FCA5A5' },
  grey: { text: colors.detail, tint: '#F1F5F9', border: colors.border, bright: '#CBD5E1' },
};

export const gradients = {
  hero: [colors.navy, colors.primary],
  entry: [colors.night, colors.primary, colors.primary],
};
