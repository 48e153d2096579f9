export function FirstVisit(_props: { isNew: boolean }) {
  return null;
}
