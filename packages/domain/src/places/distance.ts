export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;
const RADIANS = Math.PI / 180;

export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatMiles(km: number): string {
  const miles = km / KM_PER_MILE;
  return `${miles < 10 ? miles.toFixed(1) : Math.round(miles).toLocaleString('en-US')} mi`;
}
