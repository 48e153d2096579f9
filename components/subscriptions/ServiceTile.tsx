export function ServiceTile(_props: { name: string; size?: number }) {
  return null;
}
