export const common = {
  appName: 'Temavia',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  done: '완료',
  delete: '삭제',
  retry: '다시 시도',
  more: '더 보기',
  loading: '불러오는 중',
  openSettings: '설정 열기',
  today: '오늘',
  unfiled: '미분류',
  day: '{{number}}일차',
  dayCount_other: '{{count}}일',
  itemCount_other: '항목 {{count, number}}개',
  stopProgress_other: '{{visited}}/{{count}}곳',
  characters: {
    used: '{{used, number}} / {{limit, number}}',
    over_other: '{{count, number}}자 초과',
  },
  tabs: {
    Library: '라이브러리',
    Translate: '번역',
    Camera: '카메라',
    Settings: '설정',
  },
  status: {
    generating: '생성 중',
    partial: '일부 생성',
    active: '진행 중',
    completed: '완료',
  },
  uiLang: '앱 언어',
  nativeLang: '답변 언어',
  learnerProfile: '학습자 유형',
  profile: {
    student: {
      name: '학생',
      hint: '캠퍼스 중심, 알뜰한 예산',
    },
    researcher: {
      name: '연구자·전문가',
      hint: '연구소, 기록관, 강연',
    },
    creator: {
      name: '창작자',
      hint: '작업실과 메이커 스페이스',
    },
    lifelong: {
      name: '평생 학습자',
      hint: '깊은 맥락과 넓은 시야',
    },
  },
  savingTo: '저장 위치: {{name}}',
  saveTo: '저장 위치',
  calendar: {
    title: '시작일',
    previousMonth: '이전 달',
    nextMonth: '다음 달',
  },
  failure: {
    offline: '인터넷 연결이 필요합니다',
    timeout: '응답이 너무 오래 걸립니다. 다시 시도해 주세요.',
    refused: '이 요청에는 답변할 수 없습니다',
    busy: '서비스가 혼잡합니다. 잠시 후 다시 시도해 주세요.',
    rateLimited:
      '이 네트워크의 요청이 너무 많습니다. 나중에 다시 시도해 주세요.',
    budgetSpent: '오늘의 서비스 한도에 도달했습니다. 내일 다시 시도해 주세요.',
    unavailable:
      '서비스에서 올바른 응답을 받지 못했습니다. 다시 시도해 주세요.',
    invalid: '요청을 읽을 수 없습니다. 내용을 확인하고 다시 시도해 주세요.',
    tooLarge: '용량이 너무 커서 보낼 수 없습니다.',
    noSpeech: '음성이 들리지 않았습니다. 마이크 가까이에서 다시 말해 주세요.',
    speechUnavailable:
      '음성 입력을 사용할 수 없습니다. 직접 입력은 가능합니다.',
    storageFull:
      '휴대폰 저장 공간이 가득 찼습니다. 공간을 확보한 뒤 다시 시도해 주세요.',
    storageFailed:
      '휴대폰 저장 공간을 읽거나 쓸 수 없습니다. 다시 시도해 주세요.',
    storageNewer:
      '상위 버전의 Temavia에서 저장되었습니다. 앱을 업데이트해 주세요.',
    eraseUnfinished:
      '일부 데이터가 이 휴대폰에 남아 있을 수 있습니다. 다시 시도해 주세요.',
    unexpected: '문제가 발생했습니다. 다시 시도해 주세요.',
  },
  readFailed: '불러오지 못했습니다',
  gone: {
    title: '더 이상 없는 항목입니다',
    message: '이 휴대폰에서 삭제되었습니다.',
  },
  launchFailed: '라이브러리를 열 수 없습니다',
  nothingDeleted: '삭제된 데이터는 없습니다.',
  crashed: '문제가 발생했습니다',
};
