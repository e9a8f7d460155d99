export async function requestPermission() {
  return true;
}
