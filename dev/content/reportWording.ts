import type { Localized } from './localized';

/** Texts, topics and objectives arrive already quoted. */
interface ReportWording {
  note(text: string): string;
  translation(text: string): string;
  photo(text: string): string;
  visited(places: string[]): string;
  quietDay: string;
  compare(first: string, second: string): string;
  leadsOn(text: string, topic: string): string;
  openQuestions(topic: string, city: string): string[];
  summary(topic: string, city: string, items: number): string;
}

export const REPORT_WORDING: Localized<ReportWording> = {
  en: {
    note: text => `You noted: ${text}`,
    translation: text => `A conversation turned on this: ${text}`,
    photo: text => `According to an AI photo answer: ${text}`,
    visited: places => `Visited: ${places.join(', ')}.`,
    quietDay: 'Your record so far comes from outside this day.',
    compare: (first, second) =>
      `Read ${first} beside ${second} and ask whether one explains the other.`,
    leadsOn: (text, topic) =>
      `${text} could lead from ${topic} into the history of everyday life.`,
    openQuestions: (topic, city) => [
      `How much of what you saw of ${topic} is particular to ${city}?`,
      `Whose view of ${topic} is still missing from your record?`,
    ],
    summary: (topic, city, items) =>
      `You studied ${topic} in ${city} and kept ${items} ${items === 1 ? 'item' : 'items'} in your record. It shows what caught your attention on site; the next step is to test that against other sources.`,
  },
  zh: {
    note: text => `你记下了：${text}`,
    translation: text => `一次交谈中提到：${text}`,
    photo: text => `根据 AI 对照片的回答：${text}`,
    visited: places => `你走访了${places.join('、')}。`,
    quietDay: '这一天还没有留下记录。',
    compare: (first, second) =>
      `不妨把${first}与${second}放在一起读，看看两者能否相互解释。`,
    leadsOn: (text, topic) => `${text}或许能把你从${topic}引向日常生活史。`,
    openQuestions: (topic, city) => [
      `你所见的${topic}，有多少是${city}独有的？`,
      `关于${topic}，你的记录里还缺少谁的看法？`,
    ],
    summary: (topic, city, items) =>
      `你在${city}研习了${topic}，留下${items}条记录。它们呈现了你在现场关注的事物，下一步是用其他资料加以检验。`,
  },
  ja: {
    note: text => `${text}と書き留めました。`,
    translation: text => `会話の中に${text}というやり取りがありました。`,
    photo: text => `写真へのAIの回答には${text}とあります。`,
    visited: places => `${places.join('、')}を訪れました。`,
    quietDay: 'この日の記録はまだありません。',
    compare: (first, second) =>
      `${first}と${second}を並べ、一方が他方を説明していないか考えてみましょう。`,
    leadsOn: (text, topic) =>
      `${text}は、${topic}から暮らしの歴史へ進む糸口になりそうです。`,
    openQuestions: (topic, city) => [
      `${topic}について見たことのうち、どこまでが${city}に固有なのでしょうか。`,
      `${topic}について、まだ記録にないのは誰の見方でしょうか。`,
    ],
    summary: (topic, city, items) =>
      `${city}で${topic}を学び、${items}件の記録を残しました。記録には現地で注目したことが表れています。次は、ほかの資料と照らし合わせて確かめましょう。`,
  },
  ko: {
    note: text => `이렇게 적었습니다: ${text}`,
    translation: text => `대화에서 이런 말이 오갔습니다: ${text}`,
    photo: text => `사진에 대한 AI의 답변입니다: ${text}`,
    visited: places => `${places.join(', ')}에 다녀왔습니다.`,
    quietDay: '이날 남긴 기록은 아직 없습니다.',
    compare: (first, second) =>
      `${first}에 비추어 ${second}의 의미를 다시 생각해 보세요.`,
    leadsOn: (text, topic) =>
      `${text}에서 출발하면 ${topic}에 대한 관심을 생활사로 넓힐 수 있습니다.`,
    openQuestions: (topic, city) => [
      `${topic}에 대해 본 것 중 어디까지가 ${city}만의 특징일까요?`,
      `${topic}에 대한 기록에는 아직 누구의 관점이 빠져 있을까요?`,
    ],
    summary: (topic, city, items) =>
      `${city}에서 ${topic}에 대해 공부하고 기록 ${items}개를 남겼습니다. 기록에는 현장에서 주목한 것이 담겨 있습니다. 다음 단계는 다른 자료와 견주어 확인하는 것입니다.`,
  },
  fr: {
    note: text => `Vous avez noté\u00a0: ${text}`,
    translation: text => `Une conversation a porté sur ceci\u00a0: ${text}`,
    photo: text =>
      `Selon une réponse de l’IA à une question photo\u00a0: ${text}`,
    visited: places => `Sur votre parcours\u00a0: ${places.join(', ')}.`,
    quietDay: 'Votre carnet ne contient encore rien pour cette journée.',
    compare: (first, second) =>
      `Rapprochez ${first} et ${second} pour voir si l’un éclaire l’autre.`,
    leadsOn: (text, topic) =>
      `${text} pourrait mener du thème ${topic} à l’histoire du quotidien.`,
    openQuestions: (topic, city) => [
      `Sur le thème ${topic}, qu’est-ce qui distingue ${city} des autres villes\u00a0?`,
      `Quel point de vue sur le thème ${topic} manque encore à votre carnet\u00a0?`,
    ],
    summary: (topic, city, items) =>
      `Vous avez exploré ${city} à travers le thème ${topic} et gardé ${items} ${items === 1 ? 'élément' : 'éléments'} dans votre carnet. On y voit ce qui a retenu votre attention sur place. Reste à le confronter à d’autres sources.`,
  },
  de: {
    note: text => `Du hast notiert: ${text}`,
    translation: text => `In einem Gespräch ging es darum: ${text}`,
    photo: text => `Laut einer KI-Antwort zu einem Foto: ${text}`,
    visited: places => `Besucht: ${places.join(', ')}.`,
    quietDay: 'Von diesem Tag gibt es noch keine Einträge.',
    compare: (first, second) =>
      `Lies ${first} neben ${second} und prüfe, ob eines das andere erklärt.`,
    leadsOn: (text, topic) =>
      `${text} könnte vom Thema ${topic} zur Alltagsgeschichte führen.`,
    openQuestions: (topic, city) => [
      `Welche deiner Beobachtungen zum Thema ${topic} gelten nur für ${city}?`,
      `Wessen Sicht auf das Thema ${topic} fehlt in deinem Journal noch?`,
    ],
    summary: (topic, city, items) =>
      `Du hast in ${city} das Thema ${topic} erkundet und ${items} ${items === 1 ? 'Eintrag' : 'Einträge'} festgehalten. Das zeigt, was dir vor Ort aufgefallen ist. Prüfe es als Nächstes an anderen Quellen.`,
  },
};
