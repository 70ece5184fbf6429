import { localized } from '../localized';
import { district, site, type SampleCity } from './sampleCity';

export const amsterdam: SampleCity = {
  names: localized('Amsterdam|阿姆斯特丹|アムステルダム|암스테르담'),
  region: 'North Holland',
  country: localized('Netherlands|荷兰|オランダ|네덜란드|Pays-Bas|Niederlande'),
  countryCode: 'NL',
  lat: 52.374,
  lon: 4.8897,
  districts: [
    district(
      'The medieval centre|中世纪老城|中世の中心街|중세 도심|Le centre médiéval|Der mittelalterliche Kern',
      [
        site(
          'station',
          52.379,
          4.9003,
          'Amsterdam Central Station|阿姆斯特丹中央车站|アムステルダム中央駅|암스테르담 중앙역|Gare centrale d’Amsterdam|Hauptbahnhof Amsterdam',
          'Amsterdam Centraal',
        ),
        site(
          'worship',
          52.3744,
          4.8981,
          'Old Church|老教堂|旧教会|구교회|Vieille Église|Alte Kirche',
          'Oude Kerk',
        ),
        site(
          'landmark',
          52.3731,
          4.8914,
          'Royal Palace of Amsterdam|阿姆斯特丹王宫|アムステルダム王宮|암스테르담 왕궁|Palais royal d’Amsterdam|Königlicher Palast',
          'Koninklijk Paleis',
        ),
      ],
    ),
    district(
      'The canal ring|运河带|環状運河地区|운하 지구|La ceinture de canaux|Der Grachtengürtel',
      [
        site(
          'museum',
          52.3679,
          4.8863,
          'Museum of the Canals|运河博物馆|運河博物館|운하 박물관|Musée des Canaux|Grachtenmuseum',
          'Grachtenmuseum',
        ),
        site(
          'library',
          52.3645,
          4.8924,
          'Amsterdam City Archives|阿姆斯特丹市档案馆|アムステルダム市公文書館|암스테르담 시립 기록 보관소|Archives municipales d’Amsterdam|Stadtarchiv Amsterdam',
          'Stadsarchief Amsterdam',
        ),
        site(
          'waterside',
          52.3636,
          4.9024,
          'Magere Brug|瘦桥|マヘレの跳ね橋|마헤레 다리',
        ),
      ],
    ),
    district(
      'The Plantage|普兰塔区|プランタージュ地区|플란타허 지구|Le Plantage|Die Plantage',
      [
        site(
          'museum',
          52.3716,
          4.9148,
          'National Maritime Museum|荷兰国家海事博物馆|国立海洋博物館|국립 해양 박물관|Musée maritime national|Schifffahrtsmuseum',
          'Het Scheepvaartmuseum',
        ),
        site(
          'worship',
          52.3675,
          4.9054,
          'Portuguese Synagogue|葡萄牙犹太会堂|ポルトガル・シナゴーグ|포르투갈 시나고그|Synagogue portugaise|Portugiesische Synagoge',
          'Portugese Synagoge',
        ),
        site(
          'park',
          52.3668,
          4.908,
          'Hortus Botanicus|阿姆斯特丹植物园|アムステルダム植物園|암스테르담 식물원',
        ),
        site(
          'campus',
          52.3633,
          4.9118,
          'Roeterseiland Campus|阿姆斯特丹大学鲁特斯岛校区|ルーテルスアイラント・キャンパス|루테르스에일란트 캠퍼스|Campus de Roeterseiland|Campus Roeterseiland',
          'Roeterseilandcampus',
        ),
      ],
    ),
    district(
      'The Old South|老南区|旧南地区|구 남부 지구|Le Vieux-Sud|Der Alte Süden',
      [
        site(
          'market',
          52.3558,
          4.8948,
          'Albert Cuyp Market|艾伯特·库伊普市场|アルバート・カイプ市場|알버르트 카위프 시장|Marché Albert-Cuyp|Albert-Cuyp-Markt',
          'Albert Cuypmarkt',
        ),
        site(
          'museum',
          52.36,
          4.8852,
          'Rijksmuseum|荷兰国立博物馆|アムステルダム国立美術館|암스테르담 국립 미술관',
        ),
        site(
          'park',
          52.358,
          4.8686,
          'Vondelpark|冯德尔公园|フォンデル公園|폰델 공원',
        ),
      ],
    ),
    district(
      'The Jordaan|约旦区|ヨルダーン地区|요르단 지구|Le Jordaan|Der Jordaan',
      [
        site('worship', 52.3745, 4.884, 'Westerkerk|西教堂|西教会|서교회'),
        site(
          'market',
          52.3795,
          4.8866,
          'Noordermarkt|北市场|ノールデルマルクト|노르데르마르크트',
        ),
        site(
          'waterside',
          52.3812,
          4.8872,
          'Brouwersgracht|酿酒人运河|ブラウエルス運河|브라우어르스 운하',
        ),
        site(
          'street',
          52.383,
          4.8868,
          'Haarlemmerdijk|哈勒默堤街|ハーレマーダイク通り|하를레메르데이크 거리',
        ),
      ],
    ),
    district('Westerpark|西公园区|ウェスターパーク地区|베스터르파르크', [
      site(
        'workshop',
        52.386,
        4.873,
        'Westergas|西煤气厂文化园|ウェスターガス|베스터르가스',
      ),
      site(
        'museum',
        52.3903,
        4.8737,
        'Het Schip Museum|船屋住宅博物馆|ヘット・スヒップ博物館|헷 스힙 박물관|Musée Het Schip|Museum Het Schip',
        'Museum Het Schip',
      ),
      site(
        'waterside',
        52.3853,
        4.8873,
        'Prinseneiland|王子岛|プリンセン島|프린선 섬',
      ),
    ]),
    district(
      'Across the IJ|艾河北岸|アイ湾の対岸|에이강 건너편|De l’autre côté de l’IJ|Jenseits des IJ',
      [
        site(
          'workshop',
          52.401,
          4.8945,
          'NDSM Wharf|NDSM船厂|NDSM造船所跡|NDSM 조선소|Chantier NDSM|NDSM-Werft',
          'NDSM-werf',
        ),
        site(
          'street',
          52.3875,
          4.9085,
          'Van der Pekstraat|范德佩克街|ファン・デル・ペック通り|판 데르 펙 거리',
        ),
        site(
          'museum',
          52.3843,
          4.9008,
          'Eye Filmmuseum|EYE电影博物馆|EYE映画博物館|아이 영화 박물관',
        ),
      ],
    ),
  ],
};
