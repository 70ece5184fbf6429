export const route = {
  view: {
    label: '보기',
    list: '목록',
    map: '지도',
  },
  allDays: '전체',
  objectives: '학습 목표',
  prompts: '성찰 질문',
  writeReflection: '성찰 쓰기',
  record: '기록',
  report: '보고서',
  stop: {
    numbered: '방문지 {{number}}: {{name}}',
    why: '중요한 이유',
    questions: '생각해 볼 질문',
    visited: '방문함',
    own: '직접 추가한 방문지',
    unconfirmed: '위치 미확인',
    writeNote: '메모 쓰기',
    note: '내 메모',
    askCamera: '카메라로 질문하기',
    openInMaps: '지도 앱에서 열기',
    noMapsApp: '이 장소를 열 수 있는 지도 앱이 없습니다.',
  },
  distance: {
    metres: '직선거리 {{amount, number}}m',
    kilometres: '직선거리 {{amount, number}}km',
  },
  stream: {
    planningDay: '이날의 일정을 짜는 중',
    writingStop: '이 방문지를 작성하는 중',
    missing: '아직 생성되지 않았습니다',
    whole: '경로가 완성되었습니다',
  },
  resume: {
    action: '이어서 생성',
    nothing: '아직 받은 내용이 없습니다',
    stops_other: '방문지 {{count}}곳 중 {{arrived}}곳을 받았습니다',
    days_other:
      '{{days}}일 중 {{planned}}일 일정과 방문지 {{count}}곳을 받았습니다',
    interrupted: '생성이 중단되었습니다.',
    connectionLost: '연결이 끊어졌습니다.',
  },
  map: {
    unpinned_other: '핀이 없는 방문지 {{count}}곳',
    offline: '오프라인: 도로가 안 보일 수 있습니다',
    showList: '목록 보기',
    noPins: {
      title: '표시할 핀이 없습니다',
      message:
        '위치가 확인된 곳에만 핀이 표시됩니다. 목록의 ‘지도 앱에서 열기’를 누르면 이름으로 검색할 수 있습니다.',
    },
    waiting: {
      title: '핀을 준비하고 있습니다',
      message: '일정이 정해지는 대로 표시됩니다.',
    },
    noKey: {
      title: '지도를 사용할 수 없습니다',
      message:
        '이 버전에는 Google 지도 키가 없습니다. 목록의 ‘지도 앱에서 열기’로 각 방문지를 볼 수 있습니다.',
    },
  },
  moveStartDate: '시작일 변경',
  movedTo: '날짜 변경됨: {{dates}}',
  edit: {
    title: '방문지 편집',
    locked: '경로가 모두 생성되면 편집할 수 있습니다',
    up: '위로 이동: {{name}}',
    down: '아래로 이동: {{name}}',
    remove: '삭제: {{name}}',
  },
  emptyDay: '이날은 방문지가 없습니다',
  removal: {
    title: '이 방문지를 삭제할까요?',
    message:
      '‘{{name}}’ 방문지를 경로에서 뺍니다. 그곳의 메모와 사진은 기록에 남습니다.',
    confirm: '삭제',
  },
  add: {
    title: '방문지 추가',
    name: '장소 이름',
    hint: '정식 명칭이나 현지 이름을 쓰면 위치를 찾기 쉽습니다.',
    missing: '장소 이름을 입력해 주세요.',
    confirm: '추가',
  },
  pin: {
    find: '위치 찾기',
    pinned: '지도에 핀을 표시했습니다',
    unknown: '이 이름의 장소를 찾지 못해 핀 없이 저장했습니다.',
    offline: '핀 없이 저장했습니다. 위치를 찾으려면 인터넷 연결이 필요합니다.',
    failed: '핀 없이 저장했습니다. 나중에 다시 찾아 주세요.',
  },
};
