export const search = {
  field: '검색',
  clear: '검색어 지우기',
  start: {
    title: '무엇을 찾으시나요?',
    library:
      '도시, 주제, 방문지는 물론 쓰고 번역하고 촬영한 모든 내용을 찾을 수 있습니다. 단어 순서는 상관없습니다.',
    record: '이 기록에서 쓰고 번역하고 촬영한 내용을 찾을 수 있습니다.',
  },
  none: {
    title: '검색 결과가 없습니다',
    message: '철자를 확인하거나 검색어를 줄여 주세요.',
  },
  tooLong: {
    title: '검색어가 너무 깁니다',
    message: '{{limit, number}}자 이내로 줄여 주세요. 몇 단어면 충분합니다.',
  },
  widen: '라이브러리 전체에서 검색',
  group: {
    journey: '여정',
    reflection: '메모와 성찰',
    translation: '번역',
    photo: '사진 질문',
    stop: '방문지',
  },
  showMore: '더 보기',
  shown_other: '결과 {{count, number}}개 표시 중',
  scopes: '검색 범위',
  scope: {
    record: '이 기록',
    library: '라이브러리 전체',
  },
};
