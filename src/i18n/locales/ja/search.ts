export const search = {
  field: '検索',
  clear: '検索をクリア',
  start: {
    title: '何をお探しですか？',
    library:
      '都市、テーマ、スポットのほか、書いたもの、翻訳、写真の内容を探せます。語順は問いません。',
    record: 'この記録にあるメモ、翻訳、写真の内容を探せます。',
  },
  none: {
    title: '見つかりませんでした',
    message: '表記を確認するか、検索語を少なく、短くしてください。',
  },
  tooLong: {
    title: '検索語が長すぎます',
    message: '{{limit, number}}文字以内にしてください。数語で十分です。',
  },
  widen: 'ライブラリ全体を検索',
  group: {
    journey: '旅',
    reflection: 'メモと振り返り',
    translation: '翻訳',
    photo: '写真の質問',
    stop: 'スポット',
  },
  showMore: 'さらに表示',
  shown_other: '{{count, number}}件の結果を表示中',
  scopes: '検索範囲',
  scope: {
    record: 'この記録',
    library: 'ライブラリ全体',
  },
};
