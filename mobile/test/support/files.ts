// Files live in expo-file-system's own in-memory mock.
import { File, Paths } from 'expo-file-system';

export const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));

export function cacheFile(folder, name, content) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return { uri: file.uri };
}

/** Writes where expo-print does, with the HTML in place of a PDF. */
export const print = async ({ html }) => cacheFile('Print', 'random.pdf', html);
