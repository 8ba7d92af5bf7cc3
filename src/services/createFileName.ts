/** At 4 bytes a character in UTF-8, this leaves room for a suffix within a 255-byte name. */
const MAXIMUM_TITLE_LENGTH = 56;

/** Makes a file name from user text. `suffix` holds the extension and is not altered. */
export function createFileName(title: string, suffix: string): string {
  const sanitizedTitle = title
    .normalize('NFC')
    // Keeps a size such as 4/0 or a ratio such as 600:5 in one piece.
    .replace(/(\d)[/:](?=\d)/g, '$1-')
    .replace(/[^\p{L}\p{M}\p{N}_.,()+-]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const baseName = Array.from(sanitizedTitle)
    .slice(0, MAXIMUM_TITLE_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return (baseName || 'Kilovar') + suffix;
}
