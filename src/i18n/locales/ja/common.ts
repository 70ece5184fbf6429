export const common = {
  appName: 'Temavia',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  done: '完了',
  delete: '削除',
  retry: '再試行',
  more: 'その他の操作',
  loading: '読み込み中',
  openSettings: '設定を開く',
  today: '今日',
  unfiled: '未分類',
  day: '{{number}}日目',
  dayCount_other: '{{count}}日間',
  itemCount_other: '{{count, number}}件',
  stopProgress_other: '{{visited}}/{{count}}スポット',
  characters: {
    used: '{{used, number}} / {{limit, number}}',
    over_other: '{{count, number}}文字オーバー',
  },
  tabs: {
    Library: 'ライブラリ',
    Translate: '翻訳',
    Camera: 'カメラ',
    Settings: '設定',
  },
  status: {
    generating: '作成中',
    partial: '作成途中',
    active: '進行中',
    completed: '完了',
  },
  uiLang: '表示言語',
  nativeLang: '回答の言語',
  learnerProfile: '学習者タイプ',
  profile: {
    student: {
      name: '学生',
      hint: '大学中心、予算は控えめ',
    },
    researcher: {
      name: '研究者・専門家',
      hint: '研究所、資料館、講演',
    },
    creator: {
      name: 'クリエイター',
      hint: '工房やものづくりの拠点',
    },
    lifelong: {
      name: '生涯学習者',
      hint: '背景を深く、視野を広く',
    },
  },
  savingTo: '保存先：{{name}}',
  saveTo: '保存先',
  calendar: {
    title: '開始日',
    previousMonth: '前の月',
    nextMonth: '次の月',
  },
  failure: {
    offline: 'インターネット接続が必要です',
    timeout: '応答に時間がかかりすぎました。もう一度お試しください。',
    refused: 'このリクエストにはお答えできませんでした',
    busy: 'ただいま混み合っています。少し待ってからお試しください。',
    rateLimited:
      'このネットワークからのリクエストが多すぎます。時間をおいてお試しください。',
    budgetSpent: '本日の利用上限に達しました。明日もう一度お試しください。',
    unavailable:
      'サービスから有効な応答がありませんでした。もう一度お試しください。',
    invalid: 'リクエストを読み取れませんでした。内容を確認してお試しください。',
    tooLarge: 'サイズが大きすぎて送信できません。',
    noSpeech: '音声を聞き取れませんでした。マイクに近づいてお試しください。',
    speechUnavailable: '音声入力は利用できません。文字入力は使えます。',
    storageFull: '端末の空き容量がありません。空きを作ってからお試しください。',
    storageFailed:
      '端末のストレージを読み書きできませんでした。もう一度お試しください。',
    storageNewer:
      '新しいバージョンのTemaviaで保存されています。アプリを更新してください。',
    eraseUnfinished:
      '一部のデータがこの端末に残っている可能性があります。もう一度お試しください。',
    unexpected: 'うまくいきませんでした。もう一度お試しください。',
  },
  readFailed: '読み込めませんでした',
  gone: {
    title: 'この項目はもうありません',
    message: 'この端末から削除されています。',
  },
  launchFailed: 'ライブラリを開けませんでした',
  nothingDeleted: 'データは削除されていません。',
  crashed: '問題が発生しました',
};
