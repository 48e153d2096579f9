export function PushesSection() {
  return null;
}
