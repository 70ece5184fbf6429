export const record = {
  title: '기록',
  search: '이 기록에서 검색',
  addNote: '메모 추가',
  filters: '보기',
  filter: {
    all: '전체',
    notes: '메모',
    translations: '번역',
    photos: '사진',
    phrases: '표현',
  },
  empty: {
    all: {
      title: '아직 기록이 없습니다',
      message: '성찰, 메모, 번역, 사진 질문이 날짜별로 여기에 모입니다.',
    },
    unfiled: {
      title: '미분류 항목이 없습니다',
      message:
        '어느 여정에도 속하지 않는 메모, 번역, 사진이 여기에 보관됩니다.',
    },
    notes: {
      title: '아직 메모가 없습니다',
      message: '기억이 생생할 때 발견한 것을 적어 보세요.',
    },
    translations: {
      title: '아직 번역이 없습니다',
      message: '‘번역’에서 말하거나 입력한 내용은 대화로 저장됩니다.',
    },
    photos: {
      title: '아직 사진이 없습니다',
      message: '안내판, 전시품, 건물을 카메라로 비추고 질문해 보세요.',
    },
    phrases: {
      title: '아직 표현이 없습니다',
      message: '번역에 별표를 하면 표현으로 저장됩니다.',
    },
  },
  beforeTrip: '여정 전',
  afterTrip: '여정 후',
  type: {
    reflection: '성찰',
    note: '메모',
    translation: '번역',
    phrase: '표현',
    conversation: '대화',
    photo: '사진 질문',
    keptPhoto: '사진',
  },
  turns_other: '{{count, number}}마디',
  starred_other: '별표한 표현 {{count, number}}개',
  followUp: '추가 질문',
  notAsked: '아직 질문하지 않음',
  askNow: '지금 질문하기',
  actionsFor: '더 보기: {{name}}',
  move: '다른 여정으로 이동',
  moveTo: '이동할 위치',
  moved: '‘{{name}}’에 옮겼습니다',
  deleted: '삭제했습니다',
  deleteTitle: {
    reflection: '이 성찰을 삭제할까요?',
    note: '이 메모를 삭제할까요?',
    translation: '이 번역을 삭제할까요?',
    phrase: '이 표현을 삭제할까요?',
    conversation: '이 대화를 삭제할까요?',
    photo: '이 사진 질문을 삭제할까요?',
    keptPhoto: '이 사진을 삭제할까요?',
  },
  deleting: {
    text: '작성한 내용이 이 휴대폰에서 영구적으로 삭제됩니다.',
    translations_other:
      '번역 {{count, number}}개가 별표 여부와 관계없이 이 휴대폰에서 영구적으로 삭제됩니다.',
    photo_other:
      '사진과 질문 {{count, number}}개가 이 휴대폰에서 영구적으로 삭제됩니다.',
    questionOnly:
      '이 질문과 답변이 영구적으로 삭제됩니다. 사진은 다른 질문과 함께 남습니다.',
  },
  writeNote: '메모 쓰기',
  open: {
    Translate: '‘번역’ 열기',
    Camera: '카메라 열기',
  },
};
