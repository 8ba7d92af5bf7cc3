/** Advance widths in em, close to those of Inter SemiBold. Chinese characters are square. */
const CHARACTER_WIDTHS = [
  { pattern: /[\u2E80-\uFFEF]/, width: 1 },
  { pattern: /[mwMW]/, width: 0.92 },
  { pattern: /[A-ZΩ]/, width: 0.74 },
  { pattern: /\d/, width: 0.65 },
  { pattern: /[ iíjl.,]/, width: 0.27 },
  { pattern: /[frt/²-]/, width: 0.4 },
];
const DEFAULT_CHARACTER_WIDTH = 0.6;

/** The width of `text` on one line, for a layout that must be chosen before anything is measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widths = Array.from(
    text,
    (character) =>
      CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ??
      DEFAULT_CHARACTER_WIDTH,
  );
  return fontSize * widths.reduce((total, width) => total + width, 0);
}
