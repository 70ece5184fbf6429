export const compare = {
  title: '비교',
  topic: '주제',
  objectives: '학습 목표',
  record: '기록',
  allDays: '{{days}}일 모두 보기',
  fewerDays: '접기',
  nothing: '없음',
  emptyRecord: '아직 기록이 없습니다',
  noReport: '이 여정에는 아직 보고서가 없습니다.',
  withReport: '보고서를 생성하면 표시됩니다.',
  openReport: '보고서 열기',
  openRecord: '기록 열기',
};
