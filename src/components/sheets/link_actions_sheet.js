export function LinkActionsSheet() {
  return null;
}
