import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import * as samples from '../../../dev/samples';
import { fuzzRuns } from '../../../dev/testing/fuzzRuns';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { exportName } from '../../domain/exportName';
import { bullets, heading, paragraphs, quotation } from '../../domain/markdown';
import { createI18n } from '../../i18n';
import { exportJourney } from '../exportJourney';

const parser = new MarkdownIt({ html: true, linkify: true });
// GitHub links only addresses with a scheme or www.
parser.linkify.set({ fuzzyLink: false });

const tokensOf = markdown =>
  parser.parse(markdown, {}).flatMap(token => token.children ?? [token]);
const markupIn = markdown =>
  new Set(
    tokensOf(markdown).map(token => token.type.replace(/_(open|close)$/, '')),
  );
const headingsOf = (markdown, tag) =>
  tokensOf(markdown).flatMap((token, at, all) =>
    token.type === 'heading_open' && token.tag === tag
      ? [all[at + 1].content]
      : [],
  );

const HOSTILE =
  '# a | b <script>alert(1)</script> [x](y) ![z](https://example.com)\n--- | ---\n\n    `code` **bold** &amp;\n1. one\n===';

async function exported(topic, rowsFor, lang: any = 'en') {
  const { app, services } = await launchTestApp();
  const share = jest.spyOn(services.shareSheet, 'shareFile');
  const plan = samples.samplePlan({ topic }, 1);
  await samples.storeSamples(app, plan, rowsFor(plan.journey.id));
  await exportJourney(app, plan.journey.id, createI18n(lang).t);
  const [[path]] = share.mock.calls;
  return {
    path,
    markdown: Buffer.from(await services.files.read(path)).toString(),
  };
}

const everything = text => journeyId => ({
  reflections: [
    samples.sampleReflection({ journeyId, prompt: text, body: text }),
  ],
  translations: [
    samples.sampleTranslation({ journeyId, sourceText: text, saved: true }),
    samples.sampleTranslation({ journeyId, sourceText: 'never starred' }),
  ],
  photoQuestions: [
    samples.samplePhotoQuestion({
      journeyId,
      question: text,
      ocrText: text,
      answer: text,
    }),
  ],
  reports: [
    samples.sampleReport({ journeyId, discoveries: [text], summary: text }),
  ],
});

test('the file holds report, route and record, under headings in the interface language', async () => {
  const { markdown } = await exported('Wasser', everything('Schleuse'), 'de');
  expect(headingsOf(markdown, 'h2')).toEqual([
    'Lernbericht',
    'Route',
    'Reflexionen und Notizen',
    'Gemerkte Sätze',
    'Fotofragen',
  ]);
  expect(headingsOf(markdown, 'h4')).toHaveLength(6);
  expect(markdown.match(/· Besucht/g)).toHaveLength(1);
  expect(markdown).not.toContain('never starred');
});

test('a slash in the topic gives one valid file with its heading intact, also without a report', async () => {
  const { path, markdown } = await exported('水/治水: why?', () => ({}));
  expect(path).toBe('scratch/Temavia-Kyoto-水-治水-why.md');
  expect(headingsOf(markdown, 'h1')).toEqual(['Kyoto · 水/治水: why?']);
  expect(headingsOf(markdown, 'h2')).toEqual(['Route']);
});

test("learners' and models' text adds no markup to the file", async () => {
  const plain = await exported('water', everything('one\ntwo'));
  const hostile = await exported('<b>[x](y) #', everything(HOSTILE));
  expect(markupIn(hostile.markdown)).toEqual(markupIn(plain.markdown));
  expect(headingsOf(hostile.markdown, 'h1')).toEqual(['Kyoto · <b>[x](y) #']);
  expect(parser.render(hostile.markdown)).toContain(
    '# a | b &lt;script&gt;alert(1)&lt;/script&gt; [x](y)',
  );
});

test('any text reads back from Markdown as the same text', () => {
  const pieces = fc.constantFrom(
    ...'\\`*_[]()<>#|~&;!-+=:.1a \t\n\r',
    'http://a.bc',
    'a@b.cd',
    '    ',
    '水',
  );
  const visible = text => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 30 }), text => {
      for (const markdown of [
        heading(2, text),
        paragraphs(text),
        quotation(text),
        bullets([text]),
      ]) {
        const shown = tokensOf(markdown).filter(token => token.type === 'text');
        expect(visible(shown.map(token => token.content).join(''))).toBe(
          visible(text),
        );
        expect(markupIn(markdown)).not.toContain('link');
      }
    }),
    fuzzRuns(500),
  );
});

test('any topic gives a short file name with no special character', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
      fc.string(),
      (topic, city) => {
        const name = exportName({ city, topic });
        expect(name).toMatch(/^Temavia[^/\\:*?"<>|%#.\s]*\.md$/);
        expect(
          Buffer.byteLength(decodeURIComponent(encodeURIComponent(name))),
        ).toBeLessThan(256);
      },
    ),
    fuzzRuns(200),
  );
});
