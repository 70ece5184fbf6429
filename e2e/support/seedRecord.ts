import type { Page } from '@playwright/test';

const ENGLISH = {
  reflection:
    'From the tower the streets look ruled with a pencil. Down in them I kept finding lanes that the plan never meant, and the old sluice behind the temple still feeds their gardens.',
  stopNote: 'The gravel is raked toward the south gate.',
  freeNote: 'Ask the archive about the 1890 survey maps.',
  asked: 'Is this channel still in use?',
  reply: 'Yes, the city drinks from it.',
  question: 'What am I looking at?',
  answer:
    'The name plate of the brick aqueduct that carries the canal through the temple grounds.',
  followUp: 'Who designed it?',
  followUpAnswer: 'Tanabe Sakuro, an engineer in his twenties.',
};

const WORDING = {
  de: {
    reflection:
      'Vom Turm aus wirken die Straßen wie mit dem Lineal gezogen. Unten fand ich immer wieder Gassen, die der Plan nie vorsah, und der Kanal hinter dem Tempel speist bis heute ihre Gärten.',
    stopNote: 'Der Kies ist zum Südtor hin geharkt.',
    freeNote: 'Im Archiv nach den Vermessungskarten von 1890 fragen.',
    asked: 'Wird dieser Kanal noch genutzt?',
    reply: 'Ja, die Stadt trinkt daraus.',
    question: 'Was sehe ich hier?',
    answer:
      'Das Namensschild des Backsteinaquädukts, das den Kanal durch den Tempelbezirk führt.',
    followUp: 'Wer hat es entworfen?',
    followUpAnswer: 'Tanabe Sakuro, ein Ingenieur in seinen Zwanzigern.',
  },
  ja: {
    reflection:
      '塔から見ると、通りは定規で引いたようにまっすぐだ。歩いてみると計画にはなかった路地が次々に現れ、寺の裏の古い水路が今もその庭を潤していた。',
    stopNote: '砂利は南の門に向かって掃かれている。',
    freeNote: '1890年の測量図について資料館に聞くこと。',
    question: 'これは何ですか？',
    answer: '寺の境内に疏水を通す、れんが造りの水路橋の銘板です。',
    followUp: '設計したのは誰ですか？',
    followUpAnswer: '当時二十代だった技師、田辺朔郎です。',
  },
};

/** Kyoto with one of everything (eight items), and Berlin with nothing. */
export function seedRecord(page: Page, lang: any = 'en') {
  return page.evaluate(
    async ({ nativeLang, words }) => {
      const { app, samples } = temavia;
      const year = app.today.getState().slice(0, 4);
      const kyoto = samples.samplePlan({
        nativeLang,
        startDate: `${year}-04-06`,
      });
      const berlin = samples.samplePlan({ nativeLang, city: 'Berlin' });
      const journeyId = kyoto.journey.id;
      const [day] = kyoto.days;
      const [stop, secondStop] = kyoto.stops;
      const at = (time: string) => ({
        journeyId,
        localTime: `${year}-04-${time}`,
        createdAt: `${year}-04-${time}:00.000Z`,
      });

      const canvas = new OffscreenCanvas(240, 240);
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = '#7a5648';
      pen.fillRect(0, 0, 240, 240);
      pen.fillStyle = '#22302b';
      pen.fillRect(24, 72, 192, 96);
      pen.fillStyle = '#e8d7a0';
      pen.font = 'bold 54px serif';
      pen.fillText('水路閣', 39, 140);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
      const picture = new Uint8Array(await jpeg.arrayBuffer());

      async function photo(changes: object) {
        const row = samples.samplePhotoQuestion({
          ocrText: '水路閣',
          question: words.question,
          answerLang: nativeLang,
          period: '',
          significance: '',
          ...changes,
        });
        for (const path of [row.imagePath, row.thumbnailPath])
          await app.services.files.write(path, picture);
        return row;
      }

      const sign = await photo({
        ...at('06T14:12'),
        stopId: secondStop.id,
        placeName: secondStop.placeName,
        answer: words.answer,
      });
      await samples.storeSamples(app, kyoto, berlin, {
        reflections: [
          {
            ...at('06T18:40'),
            dayId: day.id,
            prompt: day.reflectionPrompts[0],
            body: words.reflection,
          },
          {
            ...at('06T09:30'),
            dayId: day.id,
            stopId: stop.id,
            placeName: stop.placeName,
            body: words.stopNote,
          },
          { ...at('05T21:15'), body: words.freeNote },
        ].map(samples.sampleReflection),
        translations: [
          samples.sampleTranslation({
            ...at('06T13:55'),
            sourceText: words.asked,
            targetText: 'この水路は今も使われていますか？',
            reading: '',
            saved: true,
          }),
          samples.sampleTranslation({
            ...at('06T13:56'),
            sourceLang: 'ja',
            targetLang: 'en',
            sourceText: 'はい、市民の飲み水です。',
            targetText: words.reply,
            reading: '',
          }),
        ],
        photoQuestions: [
          sign,
          {
            ...sign,
            ...at('06T14:14'),
            id: 'follow-up',
            question: words.followUp,
            answer: words.followUpAnswer,
          },
          await photo({ ...at('07T10:03'), answer: null }),
        ],
      });
      return { kyoto, berlin };
    },
    { nativeLang: lang, words: { ...ENGLISH, ...WORDING[lang] } },
  );
}

/** While the disk is full, every write to the database fails. */
export function setDiskFull(page: Page, isFull: boolean) {
  return page.evaluate(full => {
    const sql: any = temavia.app.services.sql;
    sql.realWrite ??= sql.write;
    sql.write = full
      ? () => Promise.reject(new Error('database or disk is full'))
      : sql.realWrite;
  }, isFull);
}

export function goTo(page: Page, screen: string, params?: object) {
  return page.evaluate(
    ([name, values]: any) => temavia.navigation.navigate(name, values),
    [screen, params],
  );
}
