export const typography = {
  display: { fontSize: 36, fontWeight: '800', letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
  title: { fontSize: 24, fontWeight: '800', letterSpacing: -0.4 },
  figure: { fontSize: 20, fontWeight: '800', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, fontWeight: '800', letterSpacing: -0.2 },
  // Mobile browsers zoom in on any smaller field.
  input: { fontSize: 16, fontWeight: '600' },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 14, fontWeight: '500', lineHeight: 20 },
  detail: { fontSize: 13, fontWeight: '500', lineHeight: 18 },
  caption: { fontSize: 12, fontWeight: '700' },
  label: { fontSize: 11, fontWeight: '800', letterSpacing: 0.8, textTransform: 'uppercase' },
};
