/** react-native-maps has no web build, so a browser gets the link alone. */
export function SiteMap(): null {
  return null;
}
