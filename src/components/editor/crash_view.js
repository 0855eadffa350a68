export function CrashView() {
  return null;
}
