/**
 * On a phone, a covered screen keeps its layout. The web stack hides it with `display: none`, where FlashList measures
 * every row as 0 pt high, mounts all of them and loses its scroll position.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style')
  style.textContent = `[aria-hidden="true"][style*="display: none"] {display: flex !important; visibility: hidden}`
  document.head.append(style)
}
