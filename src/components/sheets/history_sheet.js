export function HistorySheet() {
  return null;
}
