export function PayoutSettings() {
  return null;
}
