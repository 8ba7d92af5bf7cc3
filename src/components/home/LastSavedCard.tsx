export function LastSavedCard() {
  return null;
}
