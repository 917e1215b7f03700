import Constants from 'expo-constants';

export const serverAddress = Constants.expoConfig.extra.serverUrl;
