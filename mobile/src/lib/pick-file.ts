import { LIMITS, REFUSALS, type FileClass } from '@plot/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Failure } from './failure';

export interface PickedFile {
  name: string;
  /** What goes into the form: a browser's File, or a phone's reference to one. */
  part: Blob | { uri: string; name: string; type: string };
}

interface Asset {
  uri: string;
  name: string;
  size: number | undefined;
  mimeType?: string;
  file?: Blob;
}

async function pickPdf(): Promise<Asset | undefined> {
  const [asset] = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets ?? [];
  return asset && { ...asset, size: asset.size };
}

async function pickImage(): Promise<Asset | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // Otherwise iOS hands over HEIC, which the server cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [asset] = assets ?? [];
  return asset && { ...asset, name: asset.fileName ?? 'picture.jpg', size: asset.fileSize };
}

const PICKERS = {
  pdf: { pick: pickPdf, limit: LIMITS.pdfBytes, tooLarge: REFUSALS.pdfTooLarge },
  image: { pick: pickImage, limit: LIMITS.imageBytes, tooLarge: REFUSALS.imageTooLarge },
};

/** Asks the user for a file, and refuses one that is too large. Pickers misreport types: the server judges those. */
export async function pickFile(fileClass: FileClass): Promise<PickedFile | undefined> {
  const { pick, limit, tooLarge } = PICKERS[fileClass];
  const asset = await pick();
  if (!asset) return undefined;
  const { uri, name, size = 0, mimeType = 'application/octet-stream', file } = asset;
  if (size > limit) throw new Failure('too_large', tooLarge);
  return { name, part: file ?? { uri, name, type: mimeType } };
}
