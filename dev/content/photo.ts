import type { PhotoDraft, PhotoInput } from '../../server/src/tasks/photo';
import { excerpt, paragraph, quoted, type Localized } from './localized';

interface Wording {
  asked(question: string): string;
  followUp: string;
  read(text: string): string;
  noText: string;
  around(year: string): string;
  undated: string;
  tiedTo(topic: string): string;
  inItsOwnRight: string;
}

const WORDING: Localized<Wording> = {
  en: {
    asked: question => `You asked: ${question}`,
    followUp: 'This adds to the earlier answer.',
    read: text =>
      `The text in your photo reads ${text}, which suggests a sign or plaque put up to explain this place. Look along its lower edge for who installed it, and when.`,
    noText:
      'No text was read in this photo, and the stand-in model cannot see pictures. Try again with a label or a date stone in the frame.',
    around: year => `Around ${year}, going by the inscription`,
    undated: 'Uncertain: no year could be read',
    tiedTo: topic =>
      `For your study of ${topic}, it is evidence of what people here chose to record, and what they left out.`,
    inItsOwnRight:
      'What a place chooses to label shows what it wants remembered.',
  },
  zh: {
    asked: question => `你的问题是：${question}`,
    followUp: '以下是对上一个回答的补充。',
    read: text =>
      `照片上写着${text}，看来是一块介绍此地的标牌。可以看看它的下沿，那里常注明设立者和设立时间。`,
    noText:
      '这张照片中没有识别出文字，而模拟模型看不到图像。请把标签或纪年石刻拍进画面再试一次。',
    around: year => `据文字推断，约为${year}年`,
    undated: '年代不详：未能读出年份',
    tiedTo: topic =>
      `对于${topic}这一主题，它显示了当地人选择记录什么、略去什么。`,
    inItsOwnRight: '一个地方给哪些事物立牌，就说明它希望人们记住什么。',
  },
  ja: {
    asked: question => `ご質問は${question}ですね。`,
    followUp: '先ほどの回答に補足します。',
    read: text =>
      `写真には${text}と書かれており、この場所を説明する案内板か銘板と思われます。下の縁に設置者と設置年がないか見てみましょう。`,
    noText:
      'この写真からは文字を読み取れず、仮のモデルは画像を見ることができません。説明板や定礎を入れて撮り直してください。',
    around: year => `銘文によれば${year}年頃`,
    undated: '不明（年を読み取れませんでした）',
    tiedTo: topic =>
      `${topic}を学ぶうえで、この土地の人々が何を記録し、何を省いたかを示す手がかりです。`,
    inItsOwnRight:
      '何に説明を付けるかに、その土地が記憶してほしいことが表れます。',
  },
  ko: {
    asked: question => `${question}에 대한 답입니다.`,
    followUp: '앞의 답변에 덧붙입니다.',
    read: text =>
      `사진에 적힌 글은 ${text}입니다. 이 장소를 설명하는 안내판이나 명판으로 보이니, 아래쪽 가장자리에서 누가 언제 세웠는지 찾아보세요.`,
    noText:
      '이 사진에서는 글자를 읽지 못했고, 임시 모델은 이미지를 볼 수 없습니다. 설명판이나 머릿돌이 나오게 다시 찍어 보세요.',
    around: year => `적힌 글에 따르면 ${year}년경`,
    undated: '미상: 연도를 읽지 못함',
    tiedTo: topic =>
      `${topic}의 관점에서 보면, 이곳 사람들이 무엇을 기록하고 무엇을 뺐는지 보여 주는 단서입니다.`,
    inItsOwnRight:
      '무엇에 설명을 붙였는지를 보면 그곳이 기억되길 바라는 것을 알 수 있습니다.',
  },
  fr: {
    asked: question => `Votre question\u00a0: ${question}`,
    followUp: 'Ceci complète la réponse précédente.',
    read: text =>
      `On lit ${text} sur votre photo, ce qui évoque une plaque posée pour expliquer le lieu. Cherchez sur son bord inférieur qui l’a installée, et quand.`,
    noText:
      'Aucun texte n’a été lu sur cette photo, et le modèle simulé ne voit pas les images. Réessayez en cadrant un cartel ou une pierre datée.',
    around: year => `Vers ${year}, d’après l’inscription`,
    undated: 'Incertaine, faute de date lisible',
    tiedTo: topic =>
      `Pour le thème ${topic}, c’est un indice de ce que l’on a choisi de consigner ici, et de ce que l’on a omis.`,
    inItsOwnRight:
      'Ce qu’un lieu choisit de signaler montre ce qu’il veut garder en mémoire.',
  },
  de: {
    asked: question => `Deine Frage: ${question}`,
    followUp: 'Dies ergänzt die vorige Antwort.',
    read: text =>
      `Auf deinem Foto steht ${text}, was auf eine Tafel zur Erläuterung des Ortes hindeutet. Am unteren Rand steht oft, wer sie wann angebracht hat.`,
    noText:
      'Auf diesem Foto wurde kein Text erkannt, und das simulierte Modell sieht keine Bilder. Versuch es mit einem Schild oder Datumsstein im Bild.',
    around: year => `Um ${year}, der Inschrift nach`,
    undated: 'Ungewiss: keine Jahreszahl lesbar',
    tiedTo: topic =>
      `Für das Thema ${topic} ist es ein Beleg dafür, was man hier festhalten wollte und was nicht.`,
    inItsOwnRight: 'Was ein Ort beschriftet, zeigt, woran er erinnern will.',
  },
};

const YEAR = /\b(1\d|20)\d\d\b/;

export function draftPhotoAnswer({
  ocrText,
  question,
  nativeLang,
  topic,
  earlierTurns = [],
}: PhotoInput): PhotoDraft {
  const say = WORDING[nativeLang];
  const year = YEAR.exec(ocrText)?.[0];
  return {
    answer: paragraph(
      [
        say.asked(excerpt(question, nativeLang)),
        earlierTurns.length > 0 && say.followUp,
        ocrText ? say.read(excerpt(ocrText, nativeLang)) : say.noText,
      ],
      nativeLang,
    ),
    period: year ? say.around(year) : say.undated,
    significance: topic
      ? say.tiedTo(quoted(topic, nativeLang))
      : say.inItsOwnRight,
  };
}
