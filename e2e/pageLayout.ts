// These functions run in the page, so each is self-contained.

/** Doubles every text size, as the largest common accessibility setting of a phone does. */
export function setLargeText(isLarge) {
  document.getElementById('large-text')?.remove();
  if (!isLarge) return;
  const rules = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')]
    // Icons and figure labels keep their size on a phone too.
    .filter((element) => !element.closest('[role="img"]'))
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily !== 'ionicons')
    .map(({ element, style }, index) => {
      element.dataset.textIndex = String(index);
      const enlarge = (size) => (size.endsWith('px') ? `${2 * parseFloat(size)}px` : size);
      return `[data-text-index="${index}"] { font-size: ${enlarge(style.fontSize)} !important; line-height: ${enlarge(style.lineHeight)} !important }`;
    });
  const styleElement = Object.assign(document.createElement('style'), { id: 'large-text' });
  styleElement.textContent = rules.join('\n');
  document.head.append(styleElement);
}

/** Lists the texts that reach past the window or past a box that contains them. */
export function listOverflowingTexts() {
  const isOverflowing = (element) => {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const bounds = parent.getBoundingClientRect();
      if (bounds.width > 0 && (left < bounds.left - 5 || right > bounds.right + 5)) return true;
    }
    return element.scrollWidth > element.clientWidth + 1;
  };
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(isOverflowing)
    .map((element) => element.textContent);
}

/** Lists the Latin words and the numbers that a line break splits. */
export function listBrokenWords() {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const match of walker.currentNode.data.matchAll(/\p{Script=Latin}+|\d[\d.,]*\d/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        brokenWords.push(match[0]);
    }
  }
  return brokenWords;
}

export function listSmallTouchTargets() {
  const selector =
    '[role="button"], [role="radio"], [role="checkbox"], input:not([type="checkbox"])';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** How much taller the window must be for the frontmost scroll view to show all of its content. */
export function getHiddenHeight() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const hiddenHeights = [...root.querySelectorAll('div')]
    .filter(
      (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Resolves once the page has rendered and laid out pending updates. */
export function waitForFrames() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
