// A phone has the font in its bundle, and the icons load it themselves.
export const fetchIconFont = () => {};
