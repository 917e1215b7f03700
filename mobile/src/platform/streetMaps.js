import Constants from 'expo-constants';

/** react-native-maps, or null in a build with no Google Maps key, where mounting it would crash. */
export const loadStreetMaps = () =>
  Constants.expoConfig.extra.hasMapsKey ? require('react-native-maps') : null;
