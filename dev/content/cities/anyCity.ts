import { district, site, type SiteKind } from './sampleCity';

const somewhere = (kind: SiteKind, names: string) =>
  site(kind, null, null, names);

/** For a city without samples: kinds of places, so that no name or pin is invented. */
export const ANY_CITY_DISTRICTS = [
  district('The centre|市中心|中心部|도심|Le centre|Das Zentrum', [
    somewhere(
      'museum',
      'The local history museum|当地的历史博物馆|地元の歴史博物館|지역 역사 박물관|Le musée d’histoire locale|Das Museum für Stadtgeschichte',
    ),
    somewhere(
      'landmark',
      'The town hall|市政厅|市庁舎|시청|L’hôtel de ville|Das Rathaus',
    ),
    somewhere(
      'street',
      'The main street|主要街道|目抜き通り|중심가|La rue principale|Die Hauptstraße',
    ),
  ]),
  district(
    'The oldest quarter|老城区|旧市街|구시가|Le plus vieux quartier|Das älteste Viertel',
    [
      somewhere(
        'worship',
        'The oldest place of worship|最古老的宗教建筑|最も古い宗教建築|가장 오래된 종교 건축|Le plus ancien lieu de culte|Der älteste Sakralbau',
      ),
      somewhere(
        'street',
        'A lane in the old quarter|老城的一条小巷|旧市街の路地|구시가의 골목|Une ruelle du vieux quartier|Eine Gasse der Altstadt',
      ),
      somewhere(
        'library',
        'The local record office|当地的档案馆|地元の公文書館|지역 기록관|Les archives locales|Das örtliche Archiv',
      ),
    ],
  ),
  district(
    'Where the city works|劳作的街区|働く人の界隈|일하는 동네|La ville au travail|Wo die Stadt arbeitet',
    [
      somewhere(
        'market',
        'The main food market|最大的菜市场|いちばん大きな食品市場|가장 큰 식료품 시장|Le principal marché alimentaire|Der größte Lebensmittelmarkt',
      ),
      somewhere(
        'park',
        'A neighbourhood square|一处街区广场|近所の広場|동네 광장|Une place de quartier|Ein Platz im Viertel',
      ),
      somewhere(
        'workshop',
        'A craft workshop|一间手工作坊|職人の工房|장인의 공방|Un atelier d’artisan|Eine Handwerkswerkstatt',
      ),
      somewhere(
        'street',
        'A street of small shops|一条小店林立的街|昔ながらの商店街|작은 가게가 모인 거리|Une rue de petits commerces|Eine Straße mit kleinen Läden',
      ),
    ],
  ),
  district(
    'Ways in and out|城市的门户|街の玄関口|도시의 관문|Les portes de la ville|Die Tore der Stadt',
    [
      somewhere(
        'station',
        'The main transport hub|主要交通枢纽|主要な交通ターミナル|주요 교통 거점|Le principal pôle de transport|Der wichtigste Verkehrsknoten',
      ),
      somewhere(
        'landmark',
        'A large public building|一座大型公共建筑|大きな公共建築|대형 공공 건축물|Un grand bâtiment public|Ein großes öffentliches Gebäude',
      ),
      somewhere(
        'market',
        'The wholesale district|批发商集中的街区|問屋街|도매 상가|Le quartier des grossistes|Das Großhandelsviertel',
      ),
    ],
  ),
  district(
    'A changing district|变化中的街区|変わりゆく地区|변해 가는 동네|Un quartier en mutation|Ein Viertel im Wandel',
    [
      somewhere(
        'workshop',
        'A converted industrial building|一座改造过的旧厂房|再生された産業建築|새로 고쳐 쓰는 산업 건물|Un bâtiment industriel reconverti|Ein umgenutzter Industriebau',
      ),
      somewhere(
        'street',
        'A recent housing development|一处新建住宅区|新しい住宅地|새 주거 단지|Un ensemble de logements récent|Ein neues Wohngebiet',
      ),
      somewhere(
        'park',
        'The busiest public park|最热闹的公园|最もにぎわう公園|가장 붐비는 공원|Le parc le plus fréquenté|Der belebteste Park',
      ),
      somewhere(
        'museum',
        'A small independent collection|一家小型民间展馆|小さな私設資料館|작은 사립 전시관|Une petite collection indépendante|Eine kleine Privatsammlung',
      ),
    ],
  ),
  district(
    'Places of learning|求知的场所|学びの場|배움의 공간|Les lieux du savoir|Orte des Lernens',
    [
      somewhere(
        'campus',
        'The nearest college or university|最近的高校|最寄りの大学|가장 가까운 대학|L’université la plus proche|Die nächste Hochschule',
      ),
      somewhere(
        'park',
        'A garden of local plants|一座乡土植物园|郷土の植物がある庭園|토종 식물이 있는 정원|Un jardin de plantes locales|Ein Garten mit heimischen Pflanzen',
      ),
      somewhere(
        'library',
        'The main public library|主要的公共图书馆|中心となる公共図書館|대표 공공 도서관|La principale bibliothèque publique|Die größte öffentliche Bibliothek',
      ),
    ],
  ),
  district(
    'The edge of town|城市边缘|街のはずれ|도시의 가장자리|Aux lisières de la ville|Am Stadtrand',
    [
      somewhere(
        'street',
        'The newest neighbourhood|最新建成的街区|最も新しい街区|가장 새로운 동네|Le quartier le plus récent|Das jüngste Viertel',
      ),
      somewhere(
        'landmark',
        'A building that marks the skyline|一座醒目的高大建筑|遠くから目を引く建物|멀리서도 눈에 띄는 건물|Un édifice visible de loin|Ein weithin sichtbares Bauwerk',
      ),
      somewhere(
        'park',
        'Open ground with a view of the city|一处能眺望全城的空地|街を見渡せる緑地|도시가 내려다보이는 녹지|Un espace vert avec vue sur la ville|Eine Grünfläche mit Blick auf die Stadt',
      ),
    ],
  ),
];
