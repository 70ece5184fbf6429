export const reflection = {
  entry: {
    reflection: '自分の振り返り',
    note: '自分のメモ',
  },
  placeholder: {
    reflection: '自分の言葉で書いてみましょう…',
    note: 'どんなことに気づきましたか？',
  },
  mark: {
    saving: '保存中…',
    saved: '保存済み',
    failed: '未保存',
  },
  autosaves: '自動で保存されます',
  removed: '記録から削除しました',
  overLimit:
    '記録に入るのは最初の{{limit, number}}文字までです。残りは下書きとしてここに残ります。',
  copy: 'テキストをコピー',
  copied: 'コピーしました',
  leave: {
    title: '保存せずに閉じますか？',
    message:
      '最新の変更を保存できませんでした。閉じると失われます。この画面で再試行するか、テキストをコピーしてください。',
    confirm: '閉じる',
  },
};
