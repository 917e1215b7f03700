// react-native-maps throws on import in a browser.
export const loadStreetMaps = () => null;
