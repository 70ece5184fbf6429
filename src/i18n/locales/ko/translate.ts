export const translate = {
  translate: '번역',
  translating: '번역 중',
  source: '출발 언어',
  target: '도착 언어',
  swap: '언어 바꾸기',
  text: '번역할 텍스트',
  blank: '번역할 내용을 입력해 주세요.',
  speaker: {
    type: '한국어로 입력',
    speak: '한국어로 말씀해 주세요',
    reply: '한국어로 답하기',
  },
  letThemReply: '상대방 답변 듣기',
  empty: {
    title: '대화를 시작해 보세요',
    message:
      '입력하거나 마이크를 누른 채 말해 주세요. 모든 대화가 기록에 남습니다.',
  },
  earlier: '기록에서 이전 대화 보기',
  languageMissing: {
    title: '{{city}}의 현지 언어는 지원하지 않습니다',
    message: '현지에서 통할 만한 언어를 골라 주세요.',
  },
  voice: {
    record: '음성 녹음',
    finish: '멈추고 번역',
    hold: '꾹 누르기',
    release: '놓기',
    stop: '멈추기',
    starting: '준비 중…',
    slide: '밀어서 취소',
    tooShort: {
      title: '녹음이 너무 짧습니다',
      message:
        '마이크를 누른 채 말하거나, 한 번 눌러 시작하고 다시 눌러 멈춰 주세요.',
    },
    denied: {
      title: '마이크 접근이 꺼져 있습니다',
      message:
        '말한 내용을 번역하려면 마이크가 필요합니다. 직접 입력은 가능합니다.',
    },
  },
  readAloud: '소리 내어 읽기',
  stopReading: '읽기 멈추기',
  noVoice: {
    title: '이 언어의 오프라인 음성이 휴대폰에 없습니다',
    message: '휴대폰의 텍스트 음성 변환 설정에서 추가해 주세요.',
  },
  fullScreen: '전체 화면으로 보기',
  flip: '상대방 쪽으로 돌리기',
  copy: '복사',
  copied: '복사했습니다',
  star: '표현에 저장',
  unstar: '표현에서 빼기',
  conversation: '대화',
  phrases: {
    title: '표현',
    filter: '여정별로 보기',
    all: '전체',
    none: '아직 표현이 없습니다',
    noneHere: '여기에는 표현이 없습니다',
    hint: '번역에 별표를 하면 오프라인에서도 바로 쓸 수 있습니다.',
    start: '번역해 보기',
    showAll: '모든 표현 보기',
  },
  conversationActions: '이 대화 이동 또는 삭제',
};
