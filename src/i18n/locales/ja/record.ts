export const record = {
  title: '記録',
  search: 'この記録を検索',
  addNote: 'メモを追加',
  filters: '表示',
  filter: {
    all: 'すべて',
    notes: 'メモ',
    translations: '翻訳',
    photos: '写真',
    phrases: 'フレーズ',
  },
  empty: {
    all: {
      title: 'まだ記録がありません',
      message: '振り返り、メモ、翻訳、写真の質問が、日ごとにここに集まります。',
    },
    unfiled: {
      title: '未分類の項目はありません',
      message: 'どの旅にも属さないメモ、翻訳、写真がここに入ります。',
    },
    notes: {
      title: 'まだメモがありません',
      message: '気づいたことを、忘れないうちに書き留めましょう。',
    },
    translations: {
      title: 'まだ翻訳がありません',
      message: '「翻訳」で話したり入力したりした内容は、会話として残ります。',
    },
    photos: {
      title: 'まだ写真がありません',
      message: '案内板や展示品、建物にカメラを向けて質問してみましょう。',
    },
    phrases: {
      title: 'まだフレーズがありません',
      message: '翻訳に星を付けると、フレーズとして保存されます。',
    },
  },
  beforeTrip: '旅の前',
  afterTrip: '旅の後',
  type: {
    reflection: '振り返り',
    note: 'メモ',
    translation: '翻訳',
    phrase: 'フレーズ',
    conversation: '会話',
    photo: '写真の質問',
    keptPhoto: '写真',
  },
  turns_other: '{{count, number}}件のやり取り',
  starred_other: '星付きのフレーズ{{count, number}}件',
  followUp: '追加の質問',
  notAsked: '未質問',
  askNow: '今すぐ質問',
  actionsFor: 'その他の操作：{{name}}',
  move: '別の旅へ移動',
  moveTo: '移動先',
  moved: '「{{name}}」に移動しました',
  deleted: '削除しました',
  deleteTitle: {
    reflection: 'この振り返りを削除しますか？',
    note: 'このメモを削除しますか？',
    translation: 'この翻訳を削除しますか？',
    phrase: 'このフレーズを削除しますか？',
    conversation: 'この会話を削除しますか？',
    photo: 'この写真の質問を削除しますか？',
    keptPhoto: 'この写真を削除しますか？',
  },
  deleting: {
    text: '書いた内容がこの端末から完全に削除されます。',
    translations_other:
      '翻訳{{count, number}}件が、星の有無にかかわらずこの端末から完全に削除されます。',
    photo_other:
      '写真と質問{{count, number}}件がこの端末から完全に削除されます。',
    questionOnly:
      'この質問と回答が完全に削除されます。写真はほかの質問とともに残ります。',
  },
  writeNote: 'メモを書く',
  open: {
    Translate: '「翻訳」を開く',
    Camera: 'カメラを開く',
  },
};
