export const compare = {
  title: '比較',
  topic: 'テーマ',
  objectives: '学習目標',
  record: '記録',
  allDays: '{{days}}日分をすべて表示',
  fewerDays: '折りたたむ',
  nothing: 'なし',
  emptyRecord: 'まだ記録がありません',
  noReport: 'この旅のレポートはまだありません。',
  withReport: 'レポートを作成すると表示されます。',
  openReport: 'レポートを開く',
  openRecord: '記録を開く',
};
