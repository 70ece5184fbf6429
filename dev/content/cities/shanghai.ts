import { localized } from '../localized';
import { district, site, type SampleCity } from './sampleCity';

export const shanghai: SampleCity = {
  names: localized('Shanghai|上海|上海|상하이'),
  region: 'Shanghai',
  country: localized('China|中国|中国|중국|Chine'),
  countryCode: 'CN',
  language: 'zh',
  lat: 31.2222,
  lon: 121.4581,
  districts: [
    district(
      'People’s Square|人民广场|人民広場|인민광장|La place du Peuple|Der Volksplatz',
      [
        site(
          'museum',
          31.2334,
          121.4708,
          'Shanghai Urban Planning Exhibition Center|上海城市规划展示馆|上海都市計画展示館|상하이 도시계획 전시관|Centre d’exposition de l’urbanisme de Shanghai|Stadtplanungsmuseum Shanghai',
        ),
        site(
          'park',
          31.2343,
          121.4685,
          'People’s Park|人民公园|人民公園|인민공원|Parc du Peuple|Volkspark',
        ),
        site(
          'street',
          31.2378,
          121.4755,
          'Nanjing Road|南京路步行街|南京路|난징루|Rue de Nankin|Nanjing-Straße',
        ),
      ],
    ),
    district(
      'The Old City and the Bund|老城厢与外滩|旧城内・外灘|구시가와 와이탄|La vieille ville et le Bund|Altstadt und Bund',
      [
        site(
          'worship',
          31.2277,
          121.4881,
          'City God Temple|上海城隍庙|上海城隍廟|상하이 성황묘|Temple du dieu de la ville|Stadtgott-Tempel',
        ),
        site(
          'park',
          31.2291,
          121.4877,
          'Yu Garden|豫园|豫園|예원|Jardin Yu|Yu-Garten',
        ),
        site(
          'waterside',
          31.2402,
          121.486,
          'The Bund|外滩|外灘|와이탄|Le Bund|Der Bund',
        ),
      ],
    ),
    district(
      'The former French Concession|原法租界|旧フランス租界|옛 프랑스 조계|L’ancienne concession française|Die frühere Französische Konzession',
      [
        site('street', 31.2218, 121.4704, 'Xintiandi|新天地|新天地|신톈디'),
        site(
          'park',
          31.2191,
          121.4644,
          'Fuxing Park|复兴公园|復興公園|푸싱 공원|Parc Fuxing|Fuxing-Park',
        ),
        site(
          'museum',
          31.2182,
          121.4629,
          'Former Residence of Sun Yat-sen|孙中山故居|孫中山故居|쑨원 고거|Ancienne résidence de Sun Yat-sen|Wohnhaus von Sun Yat-sen',
        ),
        site('workshop', 31.2103, 121.4641, 'Tianzifang|田子坊|田子坊|톈쯔팡'),
      ],
    ),
    district('Xujiahui|徐家汇|徐家匯|쉬자후이', [
      site(
        'worship',
        31.193,
        121.4315,
        'St. Ignatius Cathedral|徐家汇天主堂|徐家匯天主堂|쉬자후이 성당|Cathédrale Saint-Ignace|St.-Ignatius-Kathedrale',
      ),
      site(
        'campus',
        31.201,
        121.429,
        'Shanghai Jiao Tong University|上海交通大学|上海交通大学|상하이 자오퉁 대학|Université Jiao-tong de Shanghai|Jiaotong-Universität Shanghai',
      ),
      site(
        'library',
        31.2092,
        121.4401,
        'Shanghai Library|上海图书馆|上海図書館|상하이 도서관|Bibliothèque de Shanghai|Shanghai-Bibliothek',
      ),
    ]),
    district(
      'Along Suzhou Creek|苏州河沿岸|蘇州河沿い|쑤저우허 강변|Le long de la rivière Suzhou|Am Suzhou-Fluss',
      [
        site(
          'worship',
          31.2434,
          121.4405,
          'Jade Buddha Temple|玉佛禅寺|玉仏禅寺|옥불사|Temple du Bouddha de jade|Jadebuddha-Tempel',
        ),
        site(
          'workshop',
          31.2499,
          121.4448,
          'M50 Creative Park|M50创意园|M50創意園|M50 예술 단지',
        ),
        site(
          'station',
          31.2514,
          121.4511,
          'Shanghai Railway Station|上海站|上海駅|상하이역|Gare de Shanghai|Bahnhof Shanghai',
        ),
        site(
          'landmark',
          31.2421,
          121.4668,
          'Sihang Warehouse|四行仓库|四行倉庫|사행창고|Entrepôt Sihang|Sihang-Lagerhaus',
        ),
      ],
    ),
    district('Hongkou|虹口|虹口|훙커우', [
      site(
        'landmark',
        31.2565,
        121.4876,
        '1933 Old Millfun|1933老场坊|1933老場坊|1933 라오창팡',
      ),
      site(
        'museum',
        31.256,
        121.5048,
        'Shanghai Jewish Refugees Museum|上海犹太难民纪念馆|上海ユダヤ難民記念館|상하이 유대인 난민 기념관|Musée des réfugiés juifs de Shanghai|Museum der jüdischen Flüchtlinge in Shanghai',
      ),
      site(
        'waterside',
        31.2452,
        121.4857,
        'Waibaidu Bridge|外白渡桥|外白渡橋|와이바이두교|Pont Waibaidu|Waibaidu-Brücke',
      ),
    ]),
    district('Lujiazui|陆家嘴|陸家嘴|루자쭈이', [
      site(
        'landmark',
        31.2419,
        121.4952,
        'Oriental Pearl Tower|东方明珠塔|東方明珠塔|동방명주|Perle de l’Orient',
      ),
      site(
        'park',
        31.2393,
        121.5017,
        'Lujiazui Central Green|陆家嘴中心绿地|陸家嘴中心緑地|루자쭈이 중심 녹지|Parc central de Lujiazui|Zentralpark Lujiazui',
      ),
      site(
        'museum',
        31.2404,
        121.4917,
        'Museum of Art Pudong|浦东美术馆|浦東美術館|푸둥 미술관|Musée d’art de Pudong|Kunstmuseum Pudong',
      ),
    ]),
  ],
};
