export function UploadsSection() {
  return null;
}
