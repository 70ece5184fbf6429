export const settings = {
  sections: {
    learning: '학습',
    data: '내 데이터',
    privacy: '개인정보 보호',
  },
  size: {
    kb: '{{size, number}}KB',
    mb: '{{size, number}}MB',
    gb: '{{size, number}}GB',
  },
  storage: {
    title: '사용 중인 저장 공간',
    photos: '사진 {{size}}',
    rest: '경로와 메모 {{size}}',
  },
  keepOpen: '끝날 때까지 Temavia를 닫지 말아 주세요.',
  backup: {
    action: '파일로 백업',
    running: '백업 중…',
    empty: '아직 백업할 내용이 없습니다.',
    failed: '백업하지 못했습니다',
    oversized:
      '라이브러리가 너무 커서 백업 하나에 담을 수 없습니다. 여정 몇 개를 내보내고 삭제한 뒤 다시 시도해 주세요.',
    limits:
      '백업은 최대 {{total}}이며, 텍스트는 {{rows}}, 사진은 한 장에 {{entry}}까지 담을 수 있습니다.',
  },
  restore: {
    action: '파일에서 복원',
    running: '복원 중…',
    done: '백업을 복원했습니다',
    changed: '추가되거나 업데이트된 항목:',
    count: {
      journeys_other: '여정 {{count, number}}개',
      notes_other: '메모와 성찰 {{count, number}}개',
      translations_other: '번역 {{count, number}}개',
      photos_other: '사진 {{count, number}}장',
    },
    nothingNew: {
      title: '복원할 내용이 없습니다',
      message:
        '이 백업의 모든 내용 또는 더 최신 내용이 이미 이 휴대폰에 있습니다.',
    },
    failed: '복원하지 못했습니다',
    untouched: '라이브러리는 변경되지 않았습니다.',
    problem: {
      foreign:
        'Temavia 백업 파일이 아닙니다. 이름이 Temavia로 시작하는 zip 파일을 선택해 주세요.',
      truncated:
        '파일의 끝부분이 잘려 있습니다. 다시 다운로드하거나 복사해 주세요.',
      damaged: '백업이 손상되었습니다. 다른 사본으로 시도해 주세요.',
      newer:
        '상위 버전의 Temavia에서 만든 백업입니다. 앱을 업데이트한 뒤 다시 시도해 주세요.',
      unsafePath: '백업 외부를 가리키는 경로가 있어 안전하게 열 수 없습니다.',
      oversized: '파일이 너무 큽니다.',
      repacked:
        '암호가 걸려 있거나 Temavia가 읽을 수 없는 방식으로 압축된 zip 파일입니다. 원본 백업을 사용해 주세요.',
    },
  },
  erase: {
    action: '모든 데이터 지우기',
    first: {
      title: '모든 데이터를 지울까요?',
      message:
        '이 휴대폰의 모든 여정, 메모, 번역, 사진, 보고서, 설정이 삭제됩니다. 보관하려면 먼저 파일로 백업해 주세요.',
      confirm: '계속',
    },
    second: {
      title: '되돌릴 수 없습니다',
      message:
        '계정도 클라우드 사본도 없습니다. 다른 곳에 저장해 둔 백업 파일로만 라이브러리를 되살릴 수 있습니다.',
      confirm: '모두 지우기',
    },
    running: '지우는 중…',
    done: '모든 데이터를 지웠습니다',
    failed: {
      title: '지우기를 끝내지 못했습니다',
      message:
        '일부 데이터가 이 휴대폰에 남아 있을 수 있습니다. Temavia를 닫으면 다음에 열 때 마저 지웁니다.',
    },
  },
  promises: {
    noAccounts:
      '계정, 추적, 광고가 없으며 데이터를 판매하거나 공유하지 않습니다.',
    onDevice: '모든 데이터는 이 휴대폰에 저장됩니다.',
    onlyWhenAsked: 'AI는 요청할 때만 실행됩니다.',
  },
  privacy: {
    title: '기능별로 전송되는 내용',
    intro:
      '버튼을 누르거나 도시를 입력하기 전에는 Temavia가 아무것도 보내지 않습니다. 아래가 전체 목록입니다.',
    actionsHeading: '기능',
    partiesHeading: '받는 곳',
    sentTo: '받는 곳',
    actions: {
      city: {
        name: '도시 입력',
        sends:
          '도시를 추천하기 위해 입력 중인 글자와 언어를 보냅니다. AI는 사용하지 않습니다.',
      },
      route: {
        name: '경로 생성 또는 이어서 생성',
        sends:
          '도시, 주제, 날짜, 학습자 유형, 답변 언어, 가져온 질문을 보냅니다. 이어서 생성할 때는 이미 받은 일정도 보냅니다.',
      },
      pin: {
        name: '방문지 직접 추가',
        sends:
          '핀 위치를 찾기 위해 장소 이름과 도시 범위를 보냅니다. AI는 사용하지 않습니다.',
      },
      translate: {
        name: '번역',
        sends:
          '텍스트와 두 언어를 보냅니다. 음성은 가능하면 휴대폰에서 텍스트로 바꾸고, 그럴 수 없으면 녹음을 보낸 뒤 삭제합니다.',
      },
      photo: {
        name: '사진 질문',
        sends:
          '메타데이터를 뺀 사진, 인식된 텍스트, 질문, 이전 질문과 답변, 답변 언어를 보냅니다. 여정 중에는 도시, 주제, 방문지도 보냅니다.',
      },
      report: {
        name: '보고서 생성',
        sends:
          '도시, 주제, 답변 언어, 학습 목표, 방문한 곳, 여정의 최근 기록 {{items}}개의 텍스트를 보냅니다. 사진은 보내지 않습니다.',
      },
      map: {
        name: '지도 열기',
        sends:
          '보고 있는 지역을 보냅니다. 방문지를 지도 앱에서 열면 그 장소가 해당 앱에 전달됩니다. Temavia는 현재 위치를 요청하지 않습니다.',
      },
      share: {
        name: '내보내기 또는 백업',
        sends:
          '파일은 직접 고른 곳으로만 전달됩니다. 암호가 없으니 안전한 곳에 보관해 주세요.',
      },
    },
    parties: {
      server: {
        name: 'Temavia 서버',
        role: '요청에 응답할 뿐 내용은 보관하지 않습니다. 남용을 막기 위해 IP 주소로 만든, 매일 바뀌는 코드로 요청 횟수만 셉니다.',
      },
      ai: {
        name: 'AI 제공업체',
        role: '경로, 번역, 답변, 보고서를 작성합니다. 서버는 내용만 전달하고 IP 주소는 전달하지 않습니다. 보관 기간은 제공업체의 약관을 따릅니다.',
      },
      maps: {
        name: 'Google 지도',
        role: '지도를 열었을 때 화면에 표시합니다. 이때 Google의 개인정보처리방침에 따라 IP 주소와 기기 정보가 Google에 전달됩니다.',
      },
      textReader: {
        name: 'Google ML Kit',
        role: '사진 속 텍스트를 휴대폰에서 인식하며 사진과 텍스트는 보내지 않습니다. 유일한 예외로, 사용 통계를 자동으로 Google에 보낼 수 있습니다. Android에서는 전송 기능을 제거했지만 iOS에서는 끌 수 없습니다.',
      },
    },
  },
  about: {
    title: 'Temavia 정보',
    version: '버전 {{version}}',
    caution:
      '경로, 번역, 답변, 보고서는 AI가 작성하므로 틀릴 수 있습니다. 가기 전에 운영 시간과 출입 조건을 확인해 주세요.',
    places: '장소 데이터',
    font: '글꼴',
    credits: {
      geoNames: '도시와 장소(선별 및 가공)\nCC BY 4.0',
      openStreetMap: '© OpenStreetMap 기여자\nOpen Database License',
      pretendard: '© 길형진\nSIL Open Font License 1.1',
    },
  },
  understood: '확인',
};
