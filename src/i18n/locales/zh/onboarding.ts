export const onboarding = {
  tagline: '选一个主题，让城市来教你。',
  profileQuestion: '你是哪类学习者？',
  privacy: '无需账号，笔记保存在这部手机上。',
  start: '开始',
};
