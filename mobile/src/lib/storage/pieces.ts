import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back an entry past about 2 MB, and a character takes up to three bytes.
const PIECE_LENGTH = 400_000;
const HEADER = /^(\w+)\/(\d+)\|/;

const pieceKey = (key: string, at: number): string => (at === 0 ? key : `${key}#${at}`);

function split(value: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + PIECE_LENGTH;
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    pieces.push(value.slice(start, end));
    start = end;
  }
  return pieces;
}

/** Each piece opens with the stamp of its write, so that halves of two writes are never joined. */
export async function writePieces(key: string, value: string): Promise<void> {
  const pieces = split(value);
  const header = `${Math.random().toString(36).slice(2)}/${pieces.length}|`;
  const old = (await AsyncStorage.getAllKeys()).filter((stored) => stored.startsWith(`${key}#`));
  if (old.length > 0) await AsyncStorage.multiRemove(old);
  for (const [at, piece] of pieces.entries()) await AsyncStorage.setItem(pieceKey(key, at), header + piece);
}

/** The whole value, or null when it is absent or a write of it was cut short. */
export async function readPieces(key: string): Promise<string | null> {
  const first = await AsyncStorage.getItem(key);
  const header = first && HEADER.exec(first);
  if (!header) return null;
  let value = first.slice(header[0].length);
  for (let at = 1; at < Number(header[2]); at += 1) {
    const piece = await AsyncStorage.getItem(pieceKey(key, at));
    if (!piece?.startsWith(header[0])) return null;
    value += piece.slice(header[0].length);
  }
  return value;
}

const wholeKey = (stored: string): string => stored.replace(/#\d+$/, '');

export async function storedKeys(): Promise<string[]> {
  return [...new Set((await AsyncStorage.getAllKeys()).map(wholeKey))];
}

export async function removePieces(matches: (key: string) => boolean): Promise<void> {
  const doomed = (await AsyncStorage.getAllKeys()).filter((stored) => matches(wholeKey(stored)));
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}
