/** `distanceKm` is the API's whole-kilometre distance between two home areas. */
export function formatRoughDistance(distanceKm: number): string {
  return distanceKm <= 1 ? 'Under 2 km' : `About ${distanceKm} km away`;
}

/** For example "600 m away" or "1.4 km away". */
export function formatExactDistance(distanceM: number): string {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  if (roundedM < 1000) return `${roundedM} m away`;
  const distanceKm = Math.round(distanceM / 100) / 10;
  return `${distanceKm < 10 ? distanceKm : Math.round(distanceKm)} km away`;
}
