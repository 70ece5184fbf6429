// The common words of place names. Each line is one meaning: its name in keys,
// then its spellings. A spelling on two lines is read both ways.

/** What a place is. */
export const TYPE_WORDS = `
museum, museums, musée, musées, museo, musei, museu, muzeum, muzej, muzeul, museet, müzesi, 博物館, 博物院, 美術館, 資料館, 記念館, ミュージアム, 박물관, 미술관, 기념관
gallery, galleries, galerie, galeries, galleria, galería, ギャラリー, 画廊, 갤러리
library, bibliothèque, bibliothek, biblioteca, bibliotheek, 図書館, 도서관
archive, archives, archiv, archivo, archivio
university, université, universität, universidad, università, universidade, universiteit, 大学, 대학교
institute, institut, instituto, istituto, 研究所, 연구소
school, école, schule, escuela, scuola
academy, académie, akademie, academia, accademia
centre, center, zentrum, centro, centrum, センター, 中心, 센터
theatre, theater, teatro, 劇場, 剧院, 극장
opera, oper, opera house, opernhaus
temple, tempel, templo, tempio, dera, 寺, 사원
shrine, sanctuaire, schrein, santuario, jinja, jingū, taisha, 神社, 신사
church, église, kirche, iglesia, chiesa, igreja, kerk, kościół, pfarrkirche, 教会, 教堂, 교회, 성당
cathedral, cathédrale, kathedrale, dom, catedral, cattedrale, duomo, 大聖堂, 大教堂, 대성당
basilica, basilique, basilika
chapel, chapelle, kapelle, capilla, cappella
abbey, abbaye, abtei, abadía, abbazia
monastery, monastère, kloster, monasterio, monastero, mosteiro
priory, prieuré
convent, couvent, convento
mosque, mosquée, moschee, mezquita, camii, 清真寺
synagogue, synagoge, sinagoga, synagoga
castle, château, schloss, burg, castillo, castello, castelo, kasteel, slot, zamek, jō, 城, 성
palace, palais, palast, château, schloss, palacio, palazzo, paleis, 宮殿, 궁전
fort, fortress, forteresse, festung, fortaleza, fortezza
citadel, citadelle, zitadelle, ciudadela
tower, tour, turm, torre, toren, タワー, 타워
gate, porte, tor, puerta, porta, poort
wall, walls, mur, mauer, muralla
bridge, pont, brücke, puente, ponte, brug, 橋
house, maison, haus, casa, huis
hall, halle, salle
townhall, town hall, city hall, hôtel de ville, mairie, rathaus, ayuntamiento, stadhuis, 市役所, 市政厅, 시청
pavilion, pavillon, pabellón
market, marché, markt, mercado, mercato, ichiba, 市場, 시장
park, parc, parque, parco, kōen, 公園, 공원
garden, gardens, jardin, jardins, garten, gärten, jardines, jardim, giardino, giardini, teien, 庭園, 정원
zoo, zoological garden, jardin zoologique, zoologischer garten, 動物園, 동물원
aquarium, acuario, acquario, 水族館
observatory, observatoire, sternwarte, observatorio, 天文台
square, place, platz, plaza, piazza, praça, plein, 広場, 광장
street, rue, straße, calle, straat, dōri
path, walk, trail, promenade, chemin, sentier, weg
prison, gefängnis, cárcel
aqueduct, aqueduc, aquädukt, acueducto
station, railway station, train station, terminal, gare, bahnhof, estación, stazione, 駅, 站, 역
airport, aéroport, flughafen, aeropuerto, 空港, 机场, 공항
harbour, harbor, port, hafen
stadium, stade, stadion, estadio
hospital, hôpital, krankenhaus
cemetery, cimetière, friedhof, cementerio, cimitero
tomb, tombeau, tombe, tumba
mausoleum, mausolée, mausoleo
monument, denkmal, monumento
memorial, commémoratif, gedenkstätte, denkmal, mahnmal, 記念館, 記念, 기념관
fountain, fontaine, brunnen, fuente, fontana
canal, kanal, 運河, 운하
river, rivière, fleuve, fluss
lake, lac, lago
mount, mt, mountain, mont, monte
village, dorf, 마을
island, île, insel, isla, isola
forest, grove, forêt, wald
`;

/** What tells one museum or park from the next. */
export const DESCRIBING_WORDS = `
national, nationale, nationales, nationaux, nacional, nazionale, nationaal, 国立, 国家, 국립
municipal, municipale, city, ville, stadt, städtisches, städtische, 市立, 시립
prefectural, prefecture, préfectoral, préfectorale, 県立, 府立
international, internationale, internationales, internacional, 国際, 국제
royal, royale, royaux, königliches, königliche
imperial, impériale
art, arts, fine art, fine arts, beaux arts, bellas artes, belle arti, kunst, künste, arte, artes, 美術館, 芸術, 미술관, 예술
modern, moderne, moderna, moderno, 近代
contemporary, contemporain, contemporaine, contemporanea, contemporáneo, zeitgenössische
history, historical, historic, histoire, historique, geschichte, historisches, historische, historia, histórico, storia, storico, 歴史, 역사
natural, naturelle, naturale
archaeology, archaeological, archeology, archeological, archéologie, archéologique, archäologie, archäologisches, arqueología, arqueológico, archeologico, 考古
ethnology, ethnological, ethnologie, ethnologisches, völkerkunde, etnología
ethnography, ethnographic, ethnographie, ethnographique, etnografico
science, sciences, wissenschaft, wissenschaften, ciencia, ciencias, scienza, 科学, 과학
technology, technical, technique, techniques, technik, technische, technisches
industry, industrial, industrie
architecture, architectural, architektur, arquitectura, 建築, 건축
culture, cultural, cultures, culturel, culturelle, kultur, cultura, 文化, 문화
folk, folklore, folklorique, 民俗, 민속
literature, littérature, literatur, 文学, 문학
music, musique, musik, música, 音楽, 음악
decorative, décoratifs
botanical, botanic, botanique, botanischer, botánico
railway, railroad, chemin de fer, eisenbahn, 鉄道, 철도
maritime, marítimo
military, militaire, militar
war, guerre, 戦争, 전쟁
peace, paix, frieden, 平和, 和平, 평화
children, enfants, kinder
jewish, juif, juive, jüdisches, jüdischer, jüdische, joods
german, allemand, allemande, deutsches, deutscher, deutsche
asian, asiatique, asiatiques, asiatische
chinese, chinois, chinoise, chinesischer
japanese, japonais, japonaise, japanischer
american, américain, américaine
old, former, ancien, ancienne, vieux, vieil, vieille, alte, alter, altes
new, nouveau, nouvelle, neue, neuer, neues
great, grand, grande, großer, große, großes
main, haupt
central, centrale, centraal, 中央, 중앙
north, northern, nord
south, southern, sud
east, eastern, est, ost
west, western, ouest
`;

/** Names that change with the language, and still tell places apart. */
export const TRANSLATED_NAMES = `
saint, st, sainte, ste, sankt, sint, san, santa, santo, são
peter, pierre, petri, pietro, pedro
paul, pauls, paolo, pablo
john, jean, johannes, johannis, giovanni, juan
mary, marie, marien, maria
michael, michel, michaelis, michele, miguel
nicholas, nicolas, nikolai, nikolaus, nicola
stephen, étienne, stephan, stephans, stefano
king, roi, könig, rey
queen, reine, königin, reina
emperor, empereur, kaiser
duke, duc, herzog
duchess, duchesse, herzogin
anthony, antoine, antonius, antonio
`;

export const SMALL_WORDS = `the of and for at in a s
le la les l de du des d et à au aux en pour
der die das dem und für von vom zu zum zur am im
el los las del y il di della dell delle dei degli e da dos van het`;

/** Written as the end of a longer word: Pergamonmuseum, Kiyomizudera. */
export const COMPOUND_ENDINGS = `museum museet galerie bibliothek archiv universität zentrum
theater oper kirche kerk kapelle kloster synagoge schloss palast turm brücke haus halle markt
park garten platz plein straße straat bahnhof friedhof denkmal brunnen insel stadion
dera jinja jingū taisha kōen`;

/**
 * By country, the romanised endings that already say a type: Ryōanji Temple is
 * Ryōan-ji. One with a hyphen ends too many other names to count without it.
 */
export const TYPE_ENDINGS: Record<string, Record<string, string[]>> = {
  JP: {
    temple: ['ji', '-in', '-do', 'kannon'],
    shrine: ['gu'],
    garden: ['-en'],
    gate: ['mon'],
    bridge: ['bashi', '-kyo'],
    mount: ['yama', 'san', 'zan'],
    river: ['gawa'],
  },
  KR: {
    temple: ['sa'],
    shrine: ['myo'],
    palace: ['gung'],
    gate: ['mun'],
    mount: ['san'],
  },
  CN: {
    temple: ['si'],
    palace: ['gong'],
    garden: ['yuan'],
    gate: ['men'],
    mount: ['shan'],
  },
};

/** Where names take -er: Hamburger Kunsthalle, Brandenburger Tor. */
export const GERMAN_SPEAKING = ['DE', 'AT', 'CH'];

export const OWNERS = ['national', 'prefectural', 'municipal'];

/** As in "northern Kyoto" and "centre de Paris". */
export const PARTS_OF_TOWN = [
  'north',
  'south',
  'east',
  'west',
  'central',
  'centre',
];

/** Said after a name without changing which place is meant. */
export const FILLER_WORDS = `
building, bâtiment, gebäude
district, quarter, quartier, viertel, area, zone, neighbourhood, neighborhood
ruins, ruines, ruine, remains, restes, vestiges, site
grounds, complex, precinct, campus
alley
`;
