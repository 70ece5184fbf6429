export const settings = {
  sections: {
    learning: '学習',
    data: 'データ',
    privacy: 'プライバシー',
  },
  size: {
    kb: '{{size, number}} KB',
    mb: '{{size, number}} MB',
    gb: '{{size, number}} GB',
  },
  storage: {
    title: 'ストレージ使用量',
    photos: '写真 {{size}}',
    rest: 'ルートとメモ {{size}}',
  },
  keepOpen: '完了するまでTemaviaを開いたままにしてください。',
  backup: {
    action: 'ファイルにバックアップ',
    running: 'バックアップ中…',
    empty: 'バックアップするものがまだありません。',
    failed: 'バックアップできませんでした',
    oversized:
      'ライブラリが大きすぎて、1つのバックアップに収まりません。いくつかの旅を書き出して削除してから、もう一度お試しください。',
    limits:
      'バックアップの上限は{{total}}です（テキストは{{rows}}、写真は1枚{{entry}}まで）。',
  },
  restore: {
    action: 'ファイルから復元',
    running: '復元中…',
    done: '復元が完了しました',
    changed: '追加・更新した内容：',
    count: {
      journeys_other: '旅{{count, number}}件',
      notes_other: 'メモと振り返り{{count, number}}件',
      translations_other: '翻訳{{count, number}}件',
      photos_other: '写真{{count, number}}枚',
    },
    nothingNew: {
      title: '復元するものはありません',
      message:
        'このバックアップの内容は、同じものか新しいものがすでにこの端末にあります。',
    },
    failed: '復元できませんでした',
    untouched: 'ライブラリは変更されていません。',
    problem: {
      foreign:
        'このファイルはTemaviaのバックアップではありません。名前がTemaviaで始まるzipファイルを選んでください。',
      truncated:
        'ファイルが途中で切れています。もう一度ダウンロードまたはコピーしてください。',
      damaged: 'このバックアップは破損しています。別のコピーをお試しください。',
      newer:
        'このバックアップは新しいバージョンのTemaviaで作成されています。アプリを更新してから、もう一度お試しください。',
      unsafePath:
        'バックアップの外を指すパスが含まれているため、安全に開けません。',
      oversized: 'ファイルが大きすぎます。',
      repacked:
        'このzipファイルにはパスワードが設定されているか、Temaviaが対応していない方式で圧縮されています。元のバックアップをお使いください。',
    },
  },
  erase: {
    action: 'すべてのデータを消去',
    first: {
      title: '全データを消去しますか？',
      message:
        'この端末の旅、メモ、翻訳、写真、レポート、設定がすべて削除されます。残しておきたい場合は、先にファイルにバックアップしてください。',
      confirm: '続ける',
    },
    second: {
      title: 'この操作は取り消せません',
      message:
        'アカウントもクラウド上のコピーもありません。ライブラリを元に戻せるのは、別の場所に保存したバックアップファイルだけです。',
      confirm: 'すべて消去',
    },
    running: '消去中…',
    done: 'すべてのデータを消去しました',
    failed: {
      title: '消去が完了しませんでした',
      message:
        '一部のデータがこの端末に残っている可能性があります。Temaviaを閉じた場合は、次に開いたときに残りを消去します。',
    },
  },
  promises: {
    noAccounts:
      'アカウント、追跡、広告はありません。データの販売や共有もしません。',
    onDevice: 'データはすべてこの端末に保存されます。',
    onlyWhenAsked: 'AIが動くのは、あなたが操作したときだけです。',
  },
  privacy: {
    title: '操作ごとに送信される内容',
    intro:
      'ボタンをタップするか都市名を入力するまで、Temaviaは何も送信しません。送信される内容は以下がすべてです。',
    actionsHeading: '操作',
    partiesHeading: '送信先',
    sentTo: '送信先',
    actions: {
      city: {
        name: '都市名を入力する',
        sends:
          '都市の候補を出すため、入力中の文字と言語を送ります。AIは使いません。',
      },
      route: {
        name: 'ルートを作成・再開する',
        sends:
          '都市、テーマ、日程、学習者タイプ、回答の言語、引き継いだ問いを送ります。再開するときは、受信済みの日の内容も送ります。',
      },
      pin: {
        name: '自分でスポットを追加する',
        sends:
          'ピンの位置を探すため、場所の名前と都市の範囲を送ります。AIは使いません。',
      },
      translate: {
        name: '翻訳する',
        sends:
          'テキストと2つの言語を送ります。音声は可能なかぎり端末上で文字にします。できない場合は録音を送り、その後削除します。',
      },
      photo: {
        name: '写真について質問する',
        sends:
          'メタデータを除いた写真、読み取った文字、質問、これまでのやり取り、回答の言語を送ります。旅の中では、都市、テーマ、スポットも送ります。',
      },
      report: {
        name: 'レポートを作成する',
        sends:
          '都市、テーマ、回答の言語、学習目標、訪問済みのスポット、その旅の最新{{items}}件の記録のテキストを送ります。写真は送りません。',
      },
      map: {
        name: '地図を開く',
        sends:
          '表示している範囲を送ります。スポットを地図アプリで開くと、その場所がアプリに渡されます。Temaviaが現在地を求めることはありません。',
      },
      share: {
        name: '書き出す・バックアップする',
        sends:
          'ファイルは自分で選んだ場所にだけ送られます。パスワードはかからないため、安全な場所に保管してください。',
      },
    },
    parties: {
      server: {
        name: 'Temaviaのサーバー',
        role: 'リクエストに応答するだけで、内容は保存しません。不正利用を防ぐため、IPアドレスから作った毎日変わるコードで回数だけを数えます。',
      },
      ai: {
        name: 'AIプロバイダー',
        role: 'ルート、翻訳、回答、レポートを作成します。サーバーから渡すのは内容だけで、IPアドレスは渡しません。保存期間はプロバイダーの規約によります。',
      },
      maps: {
        name: 'Googleマップ',
        role: '地図を開いたときに地図を表示します。その際、Googleのプライバシーポリシーに基づき、IPアドレスと端末の情報がGoogleに伝わります。',
      },
      textReader: {
        name: 'Google ML Kit',
        role: '写真の文字を端末上で読み取ります。写真も文字も送信しません。唯一の例外として、利用状況の統計を自動でGoogleに送ることがあります。Androidでは送信する部分を取り除いていますが、iOSではオフにできません。',
      },
    },
  },
  about: {
    title: 'Temaviaについて',
    version: 'バージョン {{version}}',
    caution:
      'ルート、翻訳、回答、レポートはAIが作成するため、誤りを含むことがあります。出かける前に開館時間や見学条件を確認してください。',
    places: '場所のデータ',
    font: 'フォント',
    credits: {
      geoNames: '都市と場所（抽出・整形して使用）\nCC BY 4.0',
      openStreetMap: '© OpenStreetMap contributors\nOpen Database License',
      pretendard: '© Kil Hyung-jin\nSIL Open Font License 1.1',
    },
  },
  understood: 'OK',
};
