export const camera = {
  defaultQuestion: 'これは何ですか？',
  question: '質問',
  shutter: '撮影して質問',
  preview: 'カメラのプレビュー',
  torch: 'ライト',
  zoomFactor: '{{zoom, number}}×',
  zoom: 'ズーム {{zoom, number}}×',
  offline: 'オフライン：写真を残してあとで質問',
  leaveStop: 'スポットの指定を外す：{{place}}',
  script: {
    title: '読み取る文字の種類',
    latin: 'ラテン文字',
    chinese: '中国語',
    japanese: '日本語',
    korean: '韓国語',
    latinHint: '英語、フランス語、ドイツ語、スペイン語など',
  },
  step: {
    preparing: '写真を準備',
    reading: 'この端末で文字を読み取り',
    asking: 'AIに質問',
  },
  textRead: '読み取った文字',
  noText: '文字は読み取られませんでした',
  context: '背景',
  period: '時代',
  significance: '意義',
  photo: '写真',
  openPhoto: '写真を全画面で表示',
  magnify: '拡大・縮小',
  savedTo: '「{{name}}」に保存済み',
  keep: '写真を残してあとで質問',
  kept: 'この写真は記録に残っています。質問するまで送信されません。',
  followUp: 'さらに質問する',
  send: '質問を送信',
  discard: '破棄',
  discardPhoto: {
    title: 'この写真を破棄しますか？',
    message: 'まだ記録に保存されていません。',
  },
  discardQuestion: {
    title: '質問を破棄しますか？',
    message: '入力した質問は、まだ回答も保存もされていません。',
  },
  continue: '続ける',
  askAgain: 'もう一度許可を求める',
  obstacle: {
    askable: {
      title: '目の前のものについて質問',
      message:
        '案内板や展示品、建物にカメラを向けると、背景、時代、意義が分かります。写真はシャッターを押すか質問したときだけ送信されます。',
    },
    denied: {
      title: 'カメラが許可されていません',
      message:
        '質問したいものを撮影するにはカメラが必要です。ここか、端末の設定で許可できます。',
    },
    blocked: {
      title: 'カメラへのアクセスがオフです',
      message:
        '質問したいものを撮影するにはカメラが必要です。端末の設定で許可して戻ると、プレビューが始まります。',
    },
    unavailable: {
      title: 'カメラが見つかりません',
      message:
        'この端末にはTemaviaで使えるカメラがありません。案内板の文字は「翻訳」に入力して調べられます。',
    },
    failed: {
      title: 'カメラを起動できませんでした',
      message:
        'ほかのアプリが使用している可能性があります。そのアプリを閉じて、もう一度お試しください。',
    },
  },
  openTranslate: '「翻訳」を開く',
};
