import { localized } from '../localized';
import { district, site, type SampleCity } from './sampleCity';

export const kyoto: SampleCity = {
  names: localized('Kyoto|京都|京都|교토'),
  region: 'Kyoto',
  country: localized('Japan|日本|日本|일본|Japon'),
  countryCode: 'JP',
  language: 'ja',
  lat: 35.0211,
  lon: 135.7538,
  districts: [
    district(
      'Around Nijō|二条一带|二条界隈|니조 일대|Autour de Nijō|Rund um Nijō',
      [
        site(
          'museum',
          35.019,
          135.7398,
          'Heian-kyō Sōsei-kan|平安京创生馆|平安京創生館|헤이안쿄 창생관',
        ),
        site(
          'landmark',
          35.0142,
          135.7482,
          'Nijō Castle|二条城|二条城|니조성|Château de Nijō|Burg Nijō',
        ),
        site('park', 35.0114, 135.7483, 'Shinsen-en|神泉苑|神泉苑|신센엔'),
      ],
    ),
    district(
      'Okazaki and Keage|冈崎与蹴上|岡崎・蹴上|오카자키와 게아게|Okazaki et Keage|Okazaki und Keage',
      [
        site(
          'museum',
          35.0125,
          135.7884,
          'Lake Biwa Canal Museum|琵琶湖疏水纪念馆|琵琶湖疏水記念館|비와호 수로 기념관|Musée du canal du lac Biwa|Biwasee-Kanal-Museum',
        ),
        site(
          'waterside',
          35.0089,
          135.79,
          'Keage Incline|蹴上倾斜铁道|蹴上インクライン|게아게 인클라인|Plan incliné de Keage|Schiefe Ebene von Keage',
        ),
        site(
          'landmark',
          35.0105,
          135.7938,
          'Nanzen-ji Aqueduct|南禅寺水路阁|南禅寺水路閣|난젠지 수로각|Aqueduc du Nanzen-ji|Aquädukt am Nanzen-ji',
        ),
      ],
    ),
    district(
      'The merchants’ quarter|老商业街区|まちなか|옛 상인 거리|Le quartier marchand|Das Kaufmannsviertel',
      [
        site(
          'workshop',
          35.0051,
          135.7582,
          'Kyoto Art Center|京都艺术中心|京都芸術センター|교토 예술 센터|Centre d’art de Kyoto|Kunstzentrum Kyoto',
        ),
        site(
          'street',
          null,
          null,
          'Kōyaku-no-zushi|膏药辻子|膏薬辻子|고야쿠노즈시',
        ),
        site(
          'market',
          35.005,
          135.7648,
          'Nishiki Market|锦市场|錦市場|니시키 시장|Marché de Nishiki|Nishiki-Markt',
        ),
        site('waterside', 35.0058, 135.7711, 'Ponto-chō|先斗町|先斗町|폰토초'),
      ],
    ),
    district('Kamigyō|上京|上京|가미교', [
      site(
        'landmark',
        35.0254,
        135.7621,
        'Kyoto Imperial Palace|京都御所|京都御所|교토 고쇼|Palais impérial de Kyoto|Kaiserpalast Kyoto',
      ),
      site(
        'campus',
        35.03,
        135.7606,
        'Doshisha University|同志社大学|同志社大学|도시샤 대학|Université Dōshisha|Dōshisha-Universität',
      ),
      site(
        'workshop',
        35.029,
        135.7513,
        'Nishijin Textile Center|西阵织会馆|西陣織会館|니시진오리 회관|Centre textile de Nishijin|Textilzentrum Nishijin',
      ),
    ]),
    district(
      'Around the station|京都站一带|京都駅界隈|교토역 일대|Autour de la gare|Rund um den Bahnhof',
      [
        site(
          'station',
          34.9858,
          135.7588,
          'Kyoto Station|京都站|京都駅|교토역|Gare de Kyoto|Bahnhof Kyoto',
        ),
        site('worship', 34.9806, 135.7477, 'Tō-ji|东寺|東寺|도지'),
        site(
          'park',
          34.9866,
          135.7462,
          'Umekōji Park|梅小路公园|梅小路公園|우메코지 공원|Parc d’Umekōji|Umekōji-Park',
        ),
        site(
          'museum',
          34.9871,
          135.7422,
          'Kyoto Railway Museum|京都铁道博物馆|京都鉄道博物館|교토 철도 박물관|Musée ferroviaire de Kyoto|Eisenbahnmuseum Kyoto',
        ),
      ],
    ),
    district('Shimogamo|下鸭|下鴨|시모가모', [
      site(
        'park',
        35.0485,
        135.763,
        'Kyoto Botanical Gardens|京都府立植物园|京都府立植物園|교토 부립 식물원|Jardin botanique de Kyoto|Botanischer Garten Kyoto',
      ),
      site(
        'library',
        35.0478,
        135.7672,
        'Rekisaikan Library and Archives|京都学·历彩馆|京都学・歴彩館|교토학 역채관|Bibliothèque et archives Rekisaikan|Bibliothek und Archiv Rekisaikan',
      ),
      site(
        'worship',
        35.039,
        135.773,
        'Shimogamo Shrine|下鸭神社|下鴨神社|시모가모 신사|Sanctuaire de Shimogamo|Shimogamo-Schrein',
      ),
    ]),
    district('Arashiyama|岚山|嵐山|아라시야마', [
      site(
        'street',
        35.027,
        135.6655,
        'Saga-Toriimoto|嵯峨鸟居本|嵯峨鳥居本|사가 도리이모토',
      ),
      site('worship', 35.0159, 135.6738, 'Tenryū-ji|天龙寺|天龍寺|덴류지'),
      site(
        'waterside',
        35.0128,
        135.6778,
        'Togetsukyō Bridge|渡月桥|渡月橋|도게쓰교|Pont Togetsukyō|Togetsukyō-Brücke',
      ),
    ]),
  ],
};
