import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationService } from '../ports/location.ts';
import { toPermission } from './permission.ts';

const RECENT_FIX_MS = 120_000;

export const location: LocationService = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async watch(listener) {
    const report = ({ coords }: Location.LocationObject): void =>
      listener({ lat: coords.latitude, lon: coords.longitude });

    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
    if (recent) report(recent);
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 15 },
      report,
    );
    return () => subscription.remove();
  },
};
