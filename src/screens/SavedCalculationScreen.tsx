export function SavedCalculationScreen() {
  return null;
}
