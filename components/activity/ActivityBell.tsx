export function ActivityBell() {
  return null;
}
