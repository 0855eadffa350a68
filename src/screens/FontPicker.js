export function FontPickerScreen() {
  return null;
}
