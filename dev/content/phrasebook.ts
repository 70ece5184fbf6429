import type { Localized } from './localized';

export interface Phrase extends Localized {
  readings: Partial<Localized>;
}

/** What the stand-in hears in every recording. */
export const SPOKEN_PHRASE: Phrase = {
  en: 'Who built this bridge?',
  zh: '这座桥是谁建的？',
  ja: 'この橋は誰が造ったのですか。',
  ko: '이 다리는 누가 지었어요?',
  fr: 'Qui a construit ce pont ?',
  de: 'Wer hat diese Brücke gebaut?',
  readings: {
    zh: 'Zhè zuò qiáo shì shéi jiàn de?',
    ja: 'Kono hashi wa dare ga tsukutta no desu ka.',
    ko: 'I darineun nuga jieosseoyo?',
  },
};

export const PHRASEBOOK: Phrase[] = [
  SPOKEN_PHRASE,
  {
    en: 'Is this channel still in use?',
    zh: '这条水渠还在使用吗？',
    ja: 'この水路は今も使われていますか。',
    ko: '이 수로는 지금도 사용되나요?',
    fr: 'Ce canal est-il encore utilisé ?',
    de: 'Wird dieser Kanal noch genutzt?',
    readings: {
      zh: 'Zhè tiáo shuǐqú hái zài shǐyòng ma?',
      ja: 'Kono suiro wa ima mo tsukawarete imasu ka.',
      ko: 'I suroneun jigeumdo sayongdoenayo?',
    },
  },
  {
    en: 'Yes, it is still in use.',
    zh: '是的，现在还在使用。',
    ja: 'はい、今も使われています。',
    ko: '네, 지금도 사용되고 있어요.',
    fr: 'Oui, il est encore utilisé.',
    de: 'Ja, er wird noch genutzt.',
    readings: {
      zh: 'Shì de, xiànzài hái zài shǐyòng.',
      ja: 'Hai, ima mo tsukawarete imasu.',
      ko: 'Ne, jigeumdo sayongdoego isseoyo.',
    },
  },
  {
    en: 'Are you looking for something?',
    zh: '您在找什么吗？',
    ja: '何かお探しですか。',
    ko: '찾으시는 게 있으세요?',
    fr: 'Vous cherchez quelque chose ?',
    de: 'Suchen Sie etwas?',
    readings: {
      zh: 'Nín zài zhǎo shénme ma?',
      ja: 'Nanika osagashi desu ka.',
      ko: 'Chajeusineun ge isseuseyo?',
    },
  },
  {
    en: 'I am looking for old maps of the city.',
    zh: '我在找这座城市的老地图。',
    ja: 'この街の古い地図を探しています。',
    ko: '이 도시의 옛 지도를 찾고 있어요.',
    fr: 'Je cherche des plans anciens de la ville.',
    de: 'Ich suche alte Karten der Stadt.',
    readings: {
      zh: 'Wǒ zài zhǎo zhè zuò chéngshì de lǎo dìtú.',
      ja: 'Kono machi no furui chizu o sagashite imasu.',
      ko: 'I dosiui yet jidoreul chatgo isseoyo.',
    },
  },
  {
    en: 'May I see the original?',
    zh: '我可以看看原件吗？',
    ja: '原本を見せていただけますか。',
    ko: '원본을 볼 수 있을까요?',
    fr: 'Puis-je voir l’original ?',
    de: 'Darf ich das Original sehen?',
    readings: {
      zh: 'Wǒ kěyǐ kànkan yuánjiàn ma?',
      ja: 'Genpon o misete itadakemasu ka.',
      ko: 'Wonboneul bol su isseulkkayo?',
    },
  },
  {
    en: 'May I take a photo?',
    zh: '可以拍照吗？',
    ja: '写真を撮ってもいいですか。',
    ko: '사진을 찍어도 될까요?',
    fr: 'Puis-je prendre une photo ?',
    de: 'Darf ich ein Foto machen?',
    readings: {
      zh: 'Kěyǐ pāizhào ma?',
      ja: 'Shashin o totte mo ii desu ka.',
      ko: 'Sajineul jjigeodo doelkkayo?',
    },
  },
  {
    en: 'When was this built?',
    zh: '这是什么时候建的？',
    ja: 'これはいつ建てられましたか。',
    ko: '이건 언제 지어졌어요?',
    fr: 'Quand cela a-t-il été construit ?',
    de: 'Wann wurde das gebaut?',
    readings: {
      zh: 'Zhè shì shénme shíhou jiàn de?',
      ja: 'Kore wa itsu tateraremashita ka.',
      ko: 'Igeon eonje jieojyeosseoyo?',
    },
  },
  {
    en: 'Where is the archive?',
    zh: '请问档案馆在哪里？',
    ja: '資料館はどこですか。',
    ko: '기록관은 어디에 있어요?',
    fr: 'Où sont les archives ?',
    de: 'Wo ist das Archiv?',
    readings: {
      zh: 'Qǐngwèn dàng’ànguǎn zài nǎlǐ?',
      ja: 'Shiryōkan wa doko desu ka.',
      ko: 'Girokgwaneun eodie isseoyo?',
    },
  },
  {
    en: 'Do I need a reservation?',
    zh: '需要预约吗？',
    ja: '予約は必要ですか。',
    ko: '예약이 필요한가요?',
    fr: 'Faut-il réserver ?',
    de: 'Brauche ich eine Reservierung?',
    readings: {
      zh: 'Xūyào yùyuē ma?',
      ja: 'Yoyaku wa hitsuyō desu ka.',
      ko: 'Yeyagi piryohangayo?',
    },
  },
  {
    en: 'Could you speak more slowly?',
    zh: '您能说慢一点吗？',
    ja: 'もう少しゆっくり話していただけますか。',
    ko: '조금 더 천천히 말씀해 주시겠어요?',
    fr: 'Pourriez-vous parler plus lentement ?',
    de: 'Könnten Sie langsamer sprechen?',
    readings: {
      zh: 'Nín néng shuō màn yìdiǎn ma?',
      ja: 'Mō sukoshi yukkuri hanashite itadakemasu ka.',
      ko: 'Jogeum deo cheoncheonhi malsseumhae jusigesseoyo?',
    },
  },
  {
    en: 'Hello.',
    zh: '您好。',
    ja: 'こんにちは。',
    ko: '안녕하세요.',
    fr: 'Bonjour.',
    de: 'Guten Tag.',
    readings: { zh: 'Nín hǎo.', ja: 'Konnichiwa.', ko: 'Annyeonghaseyo.' },
  },
  {
    en: 'Thank you.',
    zh: '谢谢您。',
    ja: 'ありがとうございます。',
    ko: '감사합니다.',
    fr: 'Merci.',
    de: 'Vielen Dank.',
    readings: {
      zh: 'Xièxie nín.',
      ja: 'Arigatō gozaimasu.',
      ko: 'Gamsahamnida.',
    },
  },
];
