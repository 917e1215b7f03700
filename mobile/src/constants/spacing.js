export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 };

export const sizes = {
  /** The least that a gloved thumb can hit. */
  target: 48,
  largeTarget: 60,
  tile: 44,
  /** Keeps lines readable on tablets and in a desktop browser. */
  content: 640,
};
