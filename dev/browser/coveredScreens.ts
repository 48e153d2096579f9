/**
 * Keeps the layout of screens that are lower in the navigation stack, as a phone does. The browser's stack gives
 * them `display: none`, where FlashList measures every row as 0 pixels high and therefore renders all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden='true'][style*='display: none'] { display: flex !important; content-visibility: hidden; }`;
  document.head.append(style);
}
