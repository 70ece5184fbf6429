import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, openApp, test as base } from '../support/test';
import { translator } from '../support/translator';
import { brokenWords } from './brokenWords';

const OUTPUT = fileURLToPath(new URL('../../.output/screens', import.meta.url));

/** A tour visits every state of one feature, in the language, theme and size of its project. */
export const tour = base.extend<any>({
  lang: ['en', { option: true }],
  textScale: [1, { option: true }],

  t: ({ lang }, provide) => provide(translator(lang)),

  open: ({ page, lang, textScale }, provide) =>
    provide((settings = {}) =>
      openApp(
        page,
        { uiLang: lang, nativeLang: lang, ...settings },
        `/?textScale=${textScale}`,
      ),
    ),

  shoot: ({ page, lang, textScale }, provide, { project }) =>
    provide(async (name: string) => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(300);
      await page.screenshot({ path: `${OUTPUT}/${project.name}/${name}.png` });
      const broken = await page.evaluate(brokenWords);
      if (broken.length > 0)
        console.log(`${project.name}/${name} breaks: ${broken.join(', ')}`);
      // Roles and contrast are the same in every language.
      if (lang !== 'en' || textScale !== 1) return;
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(
          node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
        ),
      );
      expect.soft(findings, `axe on ${name}`).toEqual([]);
    }),
});

export { expect };
