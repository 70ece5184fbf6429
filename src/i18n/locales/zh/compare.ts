export const compare = {
  title: '对比',
  topic: '主题',
  objectives: '学习目标',
  record: '记录',
  allDays: '显示全部{{days}}天',
  fewerDays: '收起',
  nothing: '无',
  emptyRecord: '还没有记录',
  noReport: '这段旅程还没有报告。',
  withReport: '生成报告后显示。',
  openReport: '查看报告',
  openRecord: '查看记录',
};
