export { colors, gradients, tones } from './colors';
export { radii } from './radii';
export { shadows } from './shadows';
export { sizes, spacing } from './spacing';
export { surfaces } from './surfaces';
export { typography } from './typography';
