export const camera = {
  defaultQuestion: '이것은 무엇인가요?',
  question: '질문',
  shutter: '촬영하고 질문하기',
  preview: '카메라 미리보기',
  torch: '손전등',
  zoomFactor: '{{zoom, number}}×',
  zoom: '줌 {{zoom, number}}×',
  offline: '오프라인: 나중에 질문 가능',
  leaveStop: '방문지 지정 해제: {{place}}',
  script: {
    title: '인식할 문자',
    latin: '로마자',
    chinese: '중국어',
    japanese: '일본어',
    korean: '한국어',
    latinHint: '영어, 프랑스어, 독일어, 스페인어 등',
  },
  step: {
    preparing: '사진 준비',
    reading: '이 휴대폰에서 텍스트 인식',
    asking: 'AI에 질문',
  },
  textRead: '인식된 텍스트',
  noText: '인식된 텍스트가 없습니다',
  context: '배경',
  period: '시대',
  significance: '의의',
  photo: '사진',
  openPhoto: '사진 전체 화면으로 보기',
  magnify: '확대 또는 축소',
  savedTo: '‘{{name}}’에 저장됨',
  keep: '사진 보관하고 나중에 질문',
  kept: '이 사진은 기록에 보관되어 있으며, 질문할 때만 전송됩니다.',
  followUp: '더 질문하기',
  send: '질문 보내기',
  discard: '버리기',
  discardPhoto: {
    title: '이 사진을 버릴까요?',
    message: '아직 기록에 저장되지 않았습니다.',
  },
  discardQuestion: {
    title: '질문을 버릴까요?',
    message: '입력한 질문은 아직 답변을 받거나 저장되지 않았습니다.',
  },
  continue: '계속',
  askAgain: '권한 다시 요청',
  obstacle: {
    askable: {
      title: '눈앞에 보이는 것을 질문해 보세요',
      message:
        '안내판, 전시품, 건물을 카메라로 비추면 배경과 시대, 의의를 알 수 있습니다. 사진은 셔터를 누르거나 질문할 때만 전송됩니다.',
    },
    denied: {
      title: '카메라 접근이 허용되지 않았습니다',
      message:
        '질문할 대상을 촬영하려면 카메라가 필요합니다. 여기나 휴대폰 설정에서 허용할 수 있습니다.',
    },
    blocked: {
      title: '카메라 접근이 꺼져 있습니다',
      message:
        '질문할 대상을 촬영하려면 카메라가 필요합니다. 휴대폰 설정에서 허용하고 돌아오면 미리보기가 시작됩니다.',
    },
    unavailable: {
      title: '카메라를 찾을 수 없습니다',
      message:
        '이 기기에는 Temavia가 사용할 수 있는 카메라가 없습니다. 안내판의 글은 ‘번역’에 직접 입력할 수 있습니다.',
    },
    failed: {
      title: '카메라를 시작할 수 없습니다',
      message:
        '다른 앱이 사용 중일 수 있습니다. 그 앱을 닫고 다시 시도해 주세요.',
    },
  },
  openTranslate: '‘번역’ 열기',
};
