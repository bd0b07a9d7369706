/** `distanceKm` is the API's whole-kilometre distance between two home areas. */
export function formatRoughDistance(distanceKm: number): string {
  return distanceKm <= 1 ? 'Under 2 km' : `About ${distanceKm} km away`;
}
