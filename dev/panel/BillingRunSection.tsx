export function BillingRunSection() {
  return null;
}
