/** Runs in the page. Finds words that are split over two lines or stick out of their box. */
export function brokenWords(): string[] {
  const found = new Set<string>();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const box = text.parentElement?.closest('div[dir], h1[dir]');
    if (!box?.checkVisibility({ visibilityProperty: true })) continue;
    if (getComputedStyle(box).textOverflow === 'ellipsis') continue;
    const { right } = box.parentElement.getBoundingClientRect();
    const edge =
      right - Math.min(0, parseFloat(getComputedStyle(box).marginRight));
    // Chinese and Japanese may break anywhere.
    for (const word of text.data.matchAll(/[\p{sc=Latin}\p{sc=Hangul}]+/gu)) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const [first, ...rest] = range.getClientRects();
      if (rest.length > 0 || first?.right > edge + 1) found.add(word[0]);
    }
  }
  return [...found];
}
