/** react-native-web sets `dir` on each outermost Text. Nested text inherits its size. */
const TEXT_SELECTOR = '[dir="auto"], input, textarea';
const ICON_FONT_PATTERN = /feather/i;

/** Multiplies the font size and line height of each text element by `fontScale`, once. */
export function scaleText(fontScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();

  function scaleLength(length: string): string {
    return length.endsWith('px') ? `${parseFloat(length) * fontScale}px` : length;
  }

  function scaleElement(element: HTMLElement): void {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);

    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (ICON_FONT_PATTERN.test(fontFamily)) return;
    element.style.fontSize = scaleLength(fontSize);
    element.style.lineHeight = scaleLength(lineHeight);
  }

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleElement);
  }).observe(document.body, { childList: true, subtree: true });
}
