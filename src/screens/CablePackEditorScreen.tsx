export function CablePackEditorScreen() {
  return null;
}
