export const route = {
  view: {
    label: '表示',
    list: 'リスト',
    map: '地図',
  },
  allDays: '全日程',
  objectives: '学習目標',
  prompts: '振り返りの問い',
  writeReflection: '振り返りを書く',
  record: '記録',
  report: 'レポート',
  stop: {
    numbered: 'スポット{{number}}：{{name}}',
    why: 'ここを訪れる理由',
    questions: '考えてみたい問い',
    visited: '訪問済み',
    own: '自分で追加したスポット',
    unconfirmed: '位置は未確認です',
    writeNote: 'メモを書く',
    note: '自分のメモ',
    askCamera: 'カメラで質問する',
    openInMaps: 'マップで開く',
    noMapsApp: 'この場所を開ける地図アプリがありません。',
  },
  distance: {
    metres: '直線距離で{{amount, number}}m',
    kilometres: '直線距離で{{amount, number}}km',
  },
  stream: {
    planningDay: 'この日の計画を作成中',
    writingStop: 'このスポットを作成中',
    missing: 'まだ作成されていません',
    whole: 'ルートができました',
  },
  resume: {
    action: '作成を再開',
    nothing: 'まだ何も届いていません',
    stops_other: '{{count}}件中{{arrived}}件のスポットが届きました',
    days_other:
      '{{days}}日中{{planned}}日分の計画と{{count}}件のスポットが届きました',
    interrupted: '作成が中断されました。',
    connectionLost: '接続が切れました。',
  },
  map: {
    unpinned_other: 'ピンのないスポットが{{count}}件',
    offline: 'オフライン：地図が欠ける場合があります',
    showList: 'リストを見る',
    noPins: {
      title: '表示できるピンがありません',
      message:
        'ピンが付くのは位置を確認できた場所だけです。リストの「マップで開く」なら名前で検索できます。',
    },
    waiting: {
      title: 'ピンを準備しています',
      message: 'その日の計画ができ次第表示されます。',
    },
    noKey: {
      title: '地図は利用できません',
      message:
        'このバージョンにはGoogleマップのキーがありません。リストの「マップで開く」から地図アプリで確認できます。',
    },
  },
  moveStartDate: '開始日を変更',
  movedTo: '{{dates}}に変更しました',
  edit: {
    title: 'スポットを編集',
    locked: 'ルートがすべて届くと編集できます',
    up: '上へ移動：{{name}}',
    down: '下へ移動：{{name}}',
    remove: '削除：{{name}}',
  },
  emptyDay: 'この日のスポットはありません',
  removal: {
    title: 'このスポットを削除しますか？',
    message:
      '「{{name}}」をルートから外します。そこでのメモと写真は記録に残ります。',
    confirm: '削除',
  },
  add: {
    title: 'スポットを追加',
    name: '場所の名前',
    hint: '正式名称や現地での名前だと、ピンが付きやすくなります。',
    missing: '場所の名前を入力してください。',
    confirm: '追加',
  },
  pin: {
    find: '位置を探す',
    pinned: '地図にピンを付けました',
    unknown: 'この名前の場所が見つからないため、ピンなしで保存しました。',
    offline: 'ピンなしで保存しました。位置を探すには接続が必要です。',
    failed: 'ピンなしで保存しました。あとでもう一度探してください。',
  },
};
