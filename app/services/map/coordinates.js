export function convertToLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
