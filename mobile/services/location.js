import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const location = {
  /** Asks the user if need be, and tells whether the app may read the position. */
  async allow() {
    const { status } = await requestForegroundPermissionsAsync();
    return status === 'granted';
  },

  /** May never answer, as indoors. `takenAt` is in milliseconds, by the device's clock. */
  async currentFix() {
    // Without `maximumAge` a browser is told that any position it remembers will do.
    const options = { accuracy: Accuracy.High, maximumAge: 0 };
    const { coords, timestamp } = await getCurrentPositionAsync(options);
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracy: coords.accuracy,
      takenAt: timestamp,
    };
  },
};
