/** By a link, which no pop-up blocker stops. */
export function downloadFrom(href: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: '' }).click();
  return Promise.resolve();
}
