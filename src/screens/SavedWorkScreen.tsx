export function SavedWorkScreen() {
  return null;
}
