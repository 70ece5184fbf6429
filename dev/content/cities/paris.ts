import { localized } from '../localized';
import { district, site, type SampleCity } from './sampleCity';

export const paris: SampleCity = {
  names: localized('Paris|巴黎|パリ|파리'),
  region: 'Île-de-France',
  country: localized('France|法国|フランス|프랑스||Frankreich'),
  countryCode: 'FR',
  language: 'fr',
  lat: 48.8534,
  lon: 2.3488,
  districts: [
    district('The Marais|玛黑区|マレ地区|마레 지구|Le Marais|Das Marais', [
      site(
        'museum',
        48.8573,
        2.3627,
        'Carnavalet Museum|卡纳瓦莱博物馆|カルナヴァレ博物館|카르나발레 박물관|Musée Carnavalet|Musée Carnavalet',
      ),
      site(
        'library',
        48.8601,
        2.3574,
        'National Archives|法国国家档案馆|フランス国立公文書館|프랑스 국립 기록 보관소|Archives nationales|Nationalarchiv',
      ),
      site(
        'market',
        48.8629,
        2.362,
        'Enfants Rouges Market|红孩儿市场|アンファン・ルージュ市場|앙팡 루주 시장|Marché des Enfants-Rouges|Marché des Enfants-Rouges',
      ),
    ]),
    district(
      'The Latin Quarter|拉丁区|カルチエ・ラタン|라탱 지구|Le Quartier latin|Das Quartier Latin',
      [
        site('campus', 48.8486, 2.3433, 'Sorbonne|索邦大学|ソルボンヌ|소르본'),
        site('landmark', 48.8462, 2.346, 'Panthéon|先贤祠|パンテオン|팡테옹'),
        site(
          'park',
          48.8466,
          2.3366,
          'Luxembourg Garden|卢森堡公园|リュクサンブール公園|뤽상부르 공원|Jardin du Luxembourg|Jardin du Luxembourg',
        ),
      ],
    ),
    district('Île de la Cité|西岱岛|シテ島|시테섬', [
      site(
        'worship',
        48.853,
        2.3499,
        'Notre-Dame de Paris|巴黎圣母院|ノートルダム大聖堂|노트르담 대성당',
      ),
      site(
        'market',
        48.8553,
        2.3473,
        'Queen Elizabeth II Flower Market|西岱岛花市|シテ島の花市場|시테섬 꽃시장|Marché aux fleurs Reine-Elizabeth-II|Blumenmarkt der Île de la Cité',
      ),
      site(
        'landmark',
        48.856,
        2.3455,
        'Conciergerie|巴黎古监狱|コンシェルジュリー|콩시에르주리',
      ),
      site('waterside', 48.857, 2.3413, 'Pont Neuf|新桥|ポン・ヌフ|퐁뇌프'),
    ]),
    district(
      'Around the Palais-Royal|皇家宫殿一带|パレ・ロワイヤル界隈|팔레 루아얄 일대|Autour du Palais-Royal|Rund um das Palais Royal',
      [
        site(
          'museum',
          48.8608,
          2.3372,
          'Louvre|卢浮宫|ルーヴル美術館|루브르 박물관|Musée du Louvre',
        ),
        site(
          'street',
          48.8666,
          2.3397,
          'Galerie Vivienne|薇薇安拱廊街|ギャルリー・ヴィヴィエンヌ|갈르리 비비엔',
        ),
        site(
          'library',
          48.8674,
          2.3383,
          'Richelieu Library|黎塞留图书馆|リシュリュー図書館|리슐리외 도서관|Bibliothèque Richelieu|Bibliothek Richelieu',
        ),
      ],
    ),
    district(
      'East of the Bastille|巴士底以东|バスティーユの東|바스티유 동쪽|À l’est de la Bastille|Östlich der Bastille',
      [
        site(
          'market',
          48.849,
          2.3782,
          'Aligre Market|阿利格尔市场|アリーグル市場|알리그르 시장|Marché d’Aligre|Marché d’Aligre',
        ),
        site(
          'workshop',
          48.8466,
          2.3765,
          'Viaduc des Arts|艺术高架桥|ヴィアデュック・デザール|비아뒤크 데 자르',
        ),
        site(
          'station',
          48.8447,
          2.3739,
          'Gare de Lyon|里昂车站|リヨン駅|리옹역',
        ),
        site(
          'waterside',
          48.8497,
          2.3675,
          'Port de l’Arsenal|阿森纳港|アルスナル港|아르스날 항구',
        ),
      ],
    ),
    district('Montmartre|蒙马特|モンマルトル|몽마르트르', [
      site(
        'worship',
        48.8867,
        2.3431,
        'Sacré-Cœur|圣心大教堂|サクレ・クール寺院|사크레쾨르 대성당|Basilique du Sacré-Cœur',
      ),
      site(
        'museum',
        48.888,
        2.3406,
        'Montmartre Museum|蒙马特博物馆|モンマルトル美術館|몽마르트르 박물관|Musée de Montmartre|Musée de Montmartre',
      ),
      site(
        'street',
        48.8851,
        2.3365,
        'Rue des Abbesses|阿贝斯街|アベス通り|아베스 거리',
      ),
    ]),
    district('La Villette|拉维莱特|ラ・ヴィレット|라 빌레트', [
      site(
        'museum',
        48.8956,
        2.388,
        'Cité des sciences et de l’industrie|科学与工业城|シテ科学産業博物館|과학 산업관',
      ),
      site(
        'waterside',
        48.8862,
        2.3752,
        'Bassin de la Villette|拉维莱特水池|ラ・ヴィレット貯水池|라 빌레트 저수지',
      ),
      site(
        'park',
        48.8803,
        2.3828,
        'Buttes-Chaumont Park|肖蒙山丘公园|ビュット・ショーモン公園|뷔트 쇼몽 공원|Parc des Buttes-Chaumont|Parc des Buttes-Chaumont',
      ),
    ]),
  ],
};
