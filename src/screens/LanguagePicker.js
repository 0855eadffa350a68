export function LanguagePickerScreen() {
  return null;
}
