/** Advance widths in em, rounded up from Inter SemiBold. Chinese characters are square. */
const CHARACTER_WIDTHS = [
  { pattern: /[\u2E80-\uFFEF]/, width: 1 },
  { pattern: /[mwMW]/, width: 0.92 },
  { pattern: /[A-ZΩ]/, width: 0.74 },
  { pattern: /[ iíjl.,]/, width: 0.28 },
  { pattern: /[frt/²-]/, width: 0.42 },
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

/** The width of `text` on one line, for a layout that must be chosen before anything is measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widths = [...text].map(
    (character) =>
      CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ??
      DEFAULT_CHARACTER_WIDTH,
  );
  return fontSize * widths.reduce((total, width) => total + width, 0);
}
