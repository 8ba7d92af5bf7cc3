// These functions run in the page, so each is self-contained.

/**
 * Does what a phone's text size setting does: it tells the app, and scales each text up to its cap.
 * Texts that mount later are scaled too.
 */
export async function setFontScale(fontScale) {
  window.textMountObserver?.disconnect();
  document.getElementById('font-scale')?.remove();
  document.documentElement.dataset.fontScale = String(fontScale);
  visualViewport.dispatchEvent(new Event('resize'));
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  if (fontScale === 1) return;

  // react-native-web drops the props that cap a text's scale, so they are read from React's tree.
  function getMaximumScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const styleElement = Object.assign(document.createElement('style'), { id: 'font-scale' });
  document.head.append(styleElement);

  function scaleTexts() {
    // Without the previous rules, the computed sizes are the unscaled ones.
    styleElement.textContent = '';
    const texts = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');
    const rules = [...texts].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(fontScale, getMaximumScale(element));
      const enlarge = (size) => (size.endsWith('px') ? `${scale * parseFloat(size)}px` : size);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] { font-size: ${enlarge(fontSize)} !important; line-height: ${enlarge(lineHeight)} !important }`;
    });
    styleElement.textContent = rules.join('\n');
  }

  scaleTexts();
  window.textMountObserver = new MutationObserver(scaleTexts);
  window.textMountObserver.observe(document.body, { childList: true, subtree: true });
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

/** Resolves once no element has mounted or unmounted for longer than a list's render batch period. */
export function waitForStableDocument() {
  const STABLE_PERIOD_MS = 120;
  return new Promise((resolve) => {
    let timer;
    const observer = new MutationObserver(restartTimer);
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        observer.disconnect();
        resolve();
      }, STABLE_PERIOD_MS);
    }
    observer.observe(document.body, { childList: true, subtree: true });
    requestAnimationFrame(() => requestAnimationFrame(restartTimer));
  });
}
