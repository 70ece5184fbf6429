import { localized } from '../localized';
import { district, site, type SampleCity } from './sampleCity';

export const berlin: SampleCity = {
  names: localized('Berlin|柏林|ベルリン|베를린'),
  region: 'Berlin',
  country: localized('Germany|德国|ドイツ|독일|Allemagne|Deutschland'),
  countryCode: 'DE',
  language: 'de',
  lat: 52.5244,
  lon: 13.4105,
  districts: [
    district(
      'Unter den Linden|菩提树下大街|ウンター・デン・リンデン|운터 덴 린덴',
      [
        site(
          'museum',
          52.5202,
          13.3977,
          'Neues Museum|柏林新博物馆|新博物館|신 박물관',
        ),
        site(
          'campus',
          52.518,
          13.3934,
          'Humboldt University|洪堡大学|フンボルト大学|훔볼트 대학교|Université Humboldt|Humboldt-Universität',
        ),
        site(
          'landmark',
          52.5163,
          13.3777,
          'Brandenburg Gate|勃兰登堡门|ブランデンブルク門|브란덴부르크 문|Porte de Brandebourg|Brandenburger Tor',
        ),
      ],
    ),
    district('Bernauer Straße|贝尔瑙尔大街|ベルナウアー通り|베르나우어 거리', [
      site(
        'museum',
        52.5351,
        13.3901,
        'Berlin Wall Memorial|柏林墙纪念馆|ベルリンの壁記念館|베를린 장벽 기념관|Mémorial du mur de Berlin|Gedenkstätte Berliner Mauer',
      ),
      site(
        'worship',
        52.5358,
        13.392,
        'Chapel of Reconciliation|和解礼拜堂|和解の礼拝堂|화해의 예배당|Chapelle de la Réconciliation|Kapelle der Versöhnung',
      ),
      site(
        'park',
        52.5436,
        13.4024,
        'Mauerpark|柏林墙公园|マウアーパーク|마우어 공원',
      ),
    ]),
    district('Kreuzberg|克罗伊茨贝格|クロイツベルク|크로이츠베르크', [
      site(
        'street',
        52.5012,
        13.4195,
        'Oranienstraße|奥拉宁街|オラーニエン通り|오라니엔 거리',
      ),
      site(
        'workshop',
        52.5039,
        13.4246,
        'Kunstquartier Bethanien|贝塔尼恩艺术区|クンストクヴァルティーア・ベタニエン|베타니엔 예술 지구',
      ),
      site(
        'market',
        52.5021,
        13.4317,
        'Markthalle Neun|九号市场|マルクトハレ・ノイン|마르크트할레 노인',
      ),
      site(
        'waterside',
        52.5018,
        13.4457,
        'Oberbaum Bridge|奥伯鲍姆桥|オーバーバウム橋|오버바움 다리|Pont de l’Oberbaum|Oberbaumbrücke',
      ),
    ]),
    district(
      'The Kulturforum|文化广场|文化フォーラム|쿨투어포룸|Le Kulturforum|Das Kulturforum',
      [
        site(
          'museum',
          52.5069,
          13.3676,
          'Neue Nationalgalerie|新国家美术馆|新ナショナルギャラリー|신 국립 미술관',
        ),
        site(
          'library',
          52.5071,
          13.3707,
          'Berlin State Library|柏林国立图书馆|ベルリン州立図書館|베를린 주립 도서관|Bibliothèque d’État de Berlin|Staatsbibliothek zu Berlin',
        ),
        site(
          'street',
          52.5095,
          13.3762,
          'Potsdamer Platz|波茨坦广场|ポツダム広場|포츠담 광장',
        ),
      ],
    ),
    district('Tiergarten|蒂尔加滕|ティーアガルテン|티어가르텐', [
      site(
        'station',
        52.5251,
        13.3694,
        'Berlin Central Station|柏林中央车站|ベルリン中央駅|베를린 중앙역|Gare centrale de Berlin|Berlin Hauptbahnhof',
      ),
      site(
        'landmark',
        52.5186,
        13.3762,
        'Reichstag Building|国会大厦|国会議事堂|국회 의사당|Palais du Reichstag|Reichstagsgebäude',
      ),
      site(
        'park',
        52.5142,
        13.358,
        'Großer Tiergarten|大蒂尔加滕公园|大ティーアガルテン|티어가르텐 공원',
      ),
      site(
        'street',
        52.5178,
        13.3418,
        'Hansaviertel|汉莎小区|ハンザ地区|한자 지구',
      ),
    ]),
    district('Charlottenburg|夏洛滕堡|シャルロッテンブルク|샤를로텐부르크', [
      site(
        'worship',
        52.5048,
        13.3351,
        'Kaiser Wilhelm Memorial Church|威廉皇帝纪念教堂|カイザー・ヴィルヘルム記念教会|카이저 빌헬름 기념 교회|Église du Souvenir|Kaiser-Wilhelm-Gedächtniskirche',
      ),
      site(
        'campus',
        52.5122,
        13.327,
        'Technical University of Berlin|柏林工业大学|ベルリン工科大学|베를린 공과대학교|Université technique de Berlin|Technische Universität Berlin',
      ),
      site(
        'landmark',
        52.5208,
        13.2957,
        'Charlottenburg Palace|夏洛滕堡宫|シャルロッテンブルク宮殿|샤를로텐부르크 궁전|Château de Charlottenbourg|Schloss Charlottenburg',
      ),
    ]),
    district(
      'Towards Tempelhof|走向滕珀尔霍夫|テンペルホーフ方面|템펠호프 방면|Vers Tempelhof|Richtung Tempelhof',
      [
        site(
          'museum',
          52.4987,
          13.3779,
          'German Museum of Technology|德国科技博物馆|ドイツ技術博物館|독일 기술 박물관|Musée allemand des techniques|Deutsches Technikmuseum',
        ),
        site(
          'market',
          52.4894,
          13.3951,
          'Marheineke Market Hall|马海内克市场|マールハイネケ市場|마르하이네케 시장|Halle Marheineke|Marheineke Markthalle',
        ),
        site(
          'park',
          52.4745,
          13.402,
          'Tempelhofer Feld|滕珀尔霍夫公园|テンペルホーフ公園|템펠호프 공원',
        ),
      ],
    ),
  ],
};
