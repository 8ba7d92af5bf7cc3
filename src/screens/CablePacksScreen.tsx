export function CablePacksScreen() {
  return null;
}
