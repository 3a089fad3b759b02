import { Directory, Paths } from 'expo-file-system';

/** The pickers copy each chosen file into the app's cache, and never remove it. */
export async function removePickedCopies(): Promise<void> {
  for (const name of ['DocumentPicker', 'ImagePicker']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
