export function StartupErrorScreen() {
  return null;
}
