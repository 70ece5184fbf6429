export const onboarding = {
  tagline: 'テーマを選ぶ。街が教えてくれる。',
  profileQuestion: 'あなたの学び方は？',
  privacy: 'アカウント不要。メモはこの端末に保存されます。',
  start: 'はじめる',
};
