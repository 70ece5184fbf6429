/**
 * Stands in for a phone's text size setting, which react-native-web lacks. Text that limits
 * its own growth says so in `data-max-font-scale`.
 */
export function scaleText(scale: number): void {
  const sheet = document.querySelector<HTMLStyleElement>(
    '#react-native-stylesheet',
  )?.sheet;
  if (scale === 1 || !sheet) return;
  const limitedScale = `min(${scale}, attr(data-max-font-scale type(<number>), ${scale}))`;
  for (const rule of sheet.cssRules) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const size = rule.style.getPropertyValue(property);
      if (size.endsWith('px'))
        rule.style.setProperty(property, `calc(${size} * ${limitedScale})`);
    }
  }
}
