/** Makes the browser preview wrap Korean text between words, as iOS does. */
export function addBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = '[style*="Pretendard"] { word-break: keep-all } input { outline: none }';
  document.head.append(style);
}
