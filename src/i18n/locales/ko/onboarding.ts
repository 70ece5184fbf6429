export const onboarding = {
  tagline: '주제를 고르세요. 도시가 가르쳐 줍니다.',
  profileQuestion: '어떻게 배우시나요?',
  privacy: '계정이 필요 없습니다. 메모는 이 휴대폰에 저장됩니다.',
  start: '시작하기',
};
