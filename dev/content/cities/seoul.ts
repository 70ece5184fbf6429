import { localized } from '../localized';
import { district, site, type SampleCity } from './sampleCity';

export const seoul: SampleCity = {
  names: localized('Seoul|首尔|ソウル|서울|Séoul'),
  region: 'Seoul',
  country: localized('South Korea|韩国|韓国|대한민국|Corée du Sud|Südkorea'),
  countryCode: 'KR',
  language: 'ko',
  lat: 37.566,
  lon: 126.9784,
  districts: [
    district(
      'Gwanghwamun and Bukchon|光化门与北村|光化門・北村|광화문과 북촌|Gwanghwamun et Bukchon|Gwanghwamun und Bukchon',
      [
        site(
          'museum',
          37.5704,
          126.9705,
          'Seoul Museum of History|首尔历史博物馆|ソウル歴史博物館|서울역사박물관|Musée d’histoire de Séoul|Historisches Museum Seoul',
        ),
        site(
          'landmark',
          37.5796,
          126.977,
          'Gyeongbokgung|景福宫|景福宮|경복궁',
        ),
        site(
          'street',
          37.5824,
          126.9836,
          'Bukchon Hanok Village|北村韩屋村|北村韓屋村|북촌한옥마을|Village hanok de Bukchon|Hanok-Dorf Bukchon',
        ),
      ],
    ),
    district('Jongno|钟路|鍾路|종로', [
      site('worship', 37.5746, 126.9941, 'Jongmyo|宗庙|宗廟|종묘'),
      site(
        'market',
        37.5701,
        126.9996,
        'Gwangjang Market|广藏市场|広蔵市場|광장시장|Marché de Gwangjang|Gwangjang-Markt',
      ),
      site(
        'waterside',
        37.5694,
        127.001,
        'Cheonggyecheon|清溪川|清渓川|청계천',
      ),
    ]),
    district(
      'Jeong-dong and Namdaemun|贞洞与南大门|貞洞・南大門|정동과 남대문|Jeong-dong et Namdaemun|Jeong-dong und Namdaemun',
      [
        site(
          'library',
          37.5663,
          126.9779,
          'Seoul Metropolitan Library|首尔图书馆|ソウル図書館|서울도서관|Bibliothèque métropolitaine de Séoul|Stadtbibliothek Seoul',
        ),
        site('landmark', 37.5658, 126.9751, 'Deoksugung|德寿宫|徳寿宮|덕수궁'),
        site(
          'market',
          37.5592,
          126.9777,
          'Namdaemun Market|南大门市场|南大門市場|남대문시장|Marché de Namdaemun|Namdaemun-Markt',
        ),
        site(
          'station',
          37.5547,
          126.9707,
          'Seoul Station|首尔站|ソウル駅|서울역|Gare de Séoul|Bahnhof Seoul',
        ),
      ],
    ),
    district(
      'Hyehwa and Dongdaemun|惠化与东大门|恵化・東大門|혜화와 동대문|Hyehwa et Dongdaemun|Hyehwa und Dongdaemun',
      [
        site(
          'campus',
          37.5882,
          126.9936,
          'Sungkyunkwan University|成均馆大学|成均館大学|성균관대학교|Université Sungkyunkwan|Sungkyunkwan-Universität',
        ),
        site(
          'park',
          37.5806,
          127.0075,
          'Naksan Park|骆山公园|駱山公園|낙산공원|Parc de Naksan|Naksan-Park',
        ),
        site(
          'workshop',
          37.5668,
          127.0094,
          'Dongdaemun Design Plaza|东大门设计广场|東大門デザインプラザ|동대문디자인플라자',
        ),
      ],
    ),
    district('Yongsan|龙山|龍山|용산', [
      site(
        'museum',
        37.5239,
        126.9804,
        'National Museum of Korea|韩国国立中央博物馆|国立中央博物館|국립중앙박물관|Musée national de Corée|Koreanisches Nationalmuseum',
      ),
      site(
        'park',
        37.5224,
        126.9838,
        'Yongsan Family Park|龙山家族公园|龍山家族公園|용산가족공원|Parc familial de Yongsan|Familienpark Yongsan',
      ),
      site(
        'waterside',
        37.5155,
        126.996,
        'Banpo Bridge|盘浦大桥|盤浦大橋|반포대교|Pont de Banpo|Banpo-Brücke',
      ),
      site(
        'worship',
        37.5334,
        126.9976,
        'Seoul Central Mosque|首尔中央清真寺|ソウル中央モスク|서울중앙성원|Mosquée centrale de Séoul|Zentralmoschee Seoul',
      ),
    ]),
    district(
      'Sinchon and Mapo|新村与麻浦|新村・麻浦|신촌과 마포|Sinchon et Mapo|Sinchon und Mapo',
      [
        site(
          'campus',
          37.5658,
          126.9386,
          'Yonsei University|延世大学|延世大学|연세대학교|Université Yonsei|Yonsei-Universität',
        ),
        site(
          'park',
          37.5602,
          126.9238,
          'Gyeongui Line Forest Park|京义线林荫道|京義線森の道|경의선숲길|Parc de la ligne Gyeongui|Gyeongui-Linienpark',
        ),
        site(
          'market',
          37.556,
          126.9062,
          'Mangwon Market|望远市场|望遠市場|망원시장|Marché de Mangwon|Mangwon-Markt',
        ),
      ],
    ),
    district('Namsan|南山|南山|남산', [
      site(
        'worship',
        37.5632,
        126.9873,
        'Myeongdong Cathedral|明洞圣堂|明洞聖堂|명동성당|Cathédrale de Myeongdong|Myeongdong-Kathedrale',
      ),
      site(
        'museum',
        37.5592,
        126.9944,
        'Namsangol Hanok Village|南山谷韩屋村|南山コル韓屋村|남산골한옥마을|Village hanok de Namsangol|Hanok-Dorf Namsangol',
      ),
      site(
        'landmark',
        37.5512,
        126.9882,
        'N Seoul Tower|N首尔塔|Nソウルタワー|N서울타워',
      ),
    ]),
  ],
};
