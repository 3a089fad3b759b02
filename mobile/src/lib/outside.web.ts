/** expo-linking would leave the app for the link, so a web address gets a tab of its own. */
export async function openOutside(url: string): Promise<void> {
  window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener');
}
