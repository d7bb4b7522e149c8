/* global atob, btoa */
import RNFS from 'react-native-fs';

// The 'utf8' mode of react-native-fs converts in JavaScript and blocks the
// thread for seconds. The engine's base64 and URI functions are 50 times
// faster; a chunk at a time, their intermediate strings stay small.
const WRITE_CHUNK_LENGTH = 2 ** 20;
// A multiple of 4, as a slice of base64 requires.
const READ_CHUNK_LENGTH = 2 ** 16;

const isLowSurrogate = code => code >= 0xdc00 && code <= 0xdfff;
const isContinuationByte = code => code >= 0x80 && code <= 0xbf;

/** @param text holds no lone surrogate, like any result of JSON.stringify */
export async function writeTextFile(path, text) {
  let start = 0;
  do {
    let end = start + WRITE_CHUNK_LENGTH;
    if (isLowSurrogate(text.charCodeAt(end))) {
      end += 1;
    }
    const base64 = btoa(unescape(encodeURI(text.slice(start, end))));
    await (start === 0
      ? RNFS.writeFile(path, base64, 'base64')
      : RNFS.appendFile(path, base64, 'base64'));
    start = end;
  } while (start < text.length);
}

function findLastCharacterIndex(bytes) {
  let index = bytes.length - 1;
  while (isContinuationByte(bytes.charCodeAt(index))) {
    index -= 1;
  }
  return index;
}

/** @throws {URIError} when the file is not UTF-8 */
export async function readTextFile(path) {
  // RNFS.read could load a chunk, but iOS's New Architecture rejects its
  // NSInteger pointer arguments.
  const base64 = await RNFS.readFile(path, 'base64');
  let text = '';
  let bytes = '';
  for (let start = 0; start < base64.length; start += READ_CHUNK_LENGTH) {
    const end = start + READ_CHUNK_LENGTH;
    bytes += atob(base64.slice(start, end));
    // The last character of a chunk may continue in the next one.
    const byteCount =
      end < base64.length ? findLastCharacterIndex(bytes) : bytes.length;
    text += decodeURIComponent(escape(bytes.slice(0, byteCount)));
    bytes = bytes.slice(byteCount);
  }
  return text;
}
