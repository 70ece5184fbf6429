export const translate = {
  translate: '翻訳',
  translating: '翻訳中',
  source: '翻訳元の言語',
  target: '翻訳先の言語',
  swap: '言語を入れ替える',
  text: '翻訳するテキスト',
  blank: '翻訳する内容を入力してください。',
  speaker: {
    type: '日本語で入力',
    speak: '日本語でお話しください',
    reply: '日本語で返事をする',
  },
  letThemReply: '相手に返事をしてもらう',
  empty: {
    title: '会話を始めましょう',
    message:
      '入力するか、マイクを押しながら話してください。やり取りはすべて記録に残ります。',
  },
  earlier: '以前のやり取りを記録で見る',
  languageMissing: {
    title: '{{city}}の現地語には対応していません',
    message: '現地で通じそうな言語を選んでください。',
  },
  voice: {
    record: '音声を録音',
    finish: '停止して翻訳',
    hold: '長押し',
    release: '離す',
    stop: '停止',
    starting: '準備中…',
    slide: 'スライドでキャンセル',
    tooShort: {
      title: '録音が短すぎます',
      message:
        'マイクを押しながら話すか、タップで開始し、もう一度タップして停止してください。',
    },
    denied: {
      title: 'マイクへのアクセスがオフです',
      message:
        '話した内容を翻訳するにはマイクが必要です。文字入力は引き続き使えます。',
    },
  },
  readAloud: '読み上げる',
  stopReading: '読み上げを停止',
  noVoice: {
    title: 'この言語のオフライン音声が端末にありません',
    message: '端末の読み上げ設定で追加できます。',
  },
  fullScreen: '全画面で表示',
  flip: '相手に向けて回転',
  copy: 'コピー',
  copied: 'コピーしました',
  star: 'フレーズに保存',
  unstar: 'フレーズから外す',
  conversation: '会話',
  phrases: {
    title: 'フレーズ',
    filter: '旅で絞り込む',
    all: 'すべて',
    none: 'まだフレーズがありません',
    noneHere: 'ここにフレーズはありません',
    hint: '翻訳に星を付けると、オフラインでもすぐに使えます。',
    start: '翻訳してみる',
    showAll: 'すべてのフレーズを表示',
  },
  conversationActions: 'この会話を移動または削除',
};
