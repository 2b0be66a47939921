import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import type { Point } from '@/domain/models';
import { SECOND } from '@/domain/time';
import { within } from '@/src/lib/async';
import { loadAtlas, type Town } from './atlas';

// The web reads `maximumAge`, and without it hands back a position of any age.
const COARSE_AND_FRESH = { accuracy: Accuracy.Low, maximumAge: 0 };

export async function mayLocate() {
  const permission = await getForegroundPermissionsAsync();
  if (permission.status !== PermissionStatus.UNDETERMINED)
    return permission.granted;
  return (await requestForegroundPermissionsAsync()).granted;
}

async function geocodedCity({ lat, lng }: Point) {
  // The system's geocoder is an online service, so it is told the place to a kilometre.
  const roughly = {
    latitude: Number(lat.toFixed(2)),
    longitude: Number(lng.toFixed(2)),
  };
  const [address] = await within(
    2 * SECOND,
    reverseGeocodeAsync(roughly),
  ).catch(() => []);
  return address?.city ?? undefined;
}

/** The listed town that the device is in. The position itself goes no further than this function. */
export async function locateTown(): Promise<Town | undefined> {
  const position = within(
    5 * SECOND,
    getCurrentPositionAsync(COARSE_AND_FRESH),
  );
  const [{ coords }, atlas] = await Promise.all([position, loadAtlas()]);
  const point = { lat: coords.latitude, lng: coords.longitude };
  return atlas.townAt(point, await geocodedCity(point));
}
