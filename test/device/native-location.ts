export function createNativeLocation({ latitude = 51.5, ageMs = 0 } = {}) {
  return { coords: { latitude, longitude: -0.04, accuracy: 8 }, timestamp: Date.now() - ageMs };
}
