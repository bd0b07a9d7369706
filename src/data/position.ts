export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number | null;
  /** When the device measured the position, in epoch milliseconds. */
  timestamp: number;
}
