export function LinkSheet() {
  return null;
}
