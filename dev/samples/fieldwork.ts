import type { Language } from '@temavia/contract';
import { localized, type Localized } from '../content/localized';

// Every text in this file is model-written.

export const TOPICS = {
  planning: localized(
    'Urban planning|城市规划|都市計画|도시 계획|Urbanisme|Stadtplanung',
  ),
  water: localized(
    'Water management|水治理|治水|물 관리|Gestion de l’eau|Wasserbau',
  ),
  revolution: localized(
    'The Revolution|法国大革命|フランス革命|프랑스 혁명|La Révolution|Die Revolution',
  ),
  memory: localized(
    'Places of memory|记忆之场|記憶の場|기억의 장소|Lieux de mémoire|Erinnerungsorte',
  ),
};

export const NOTES = {
  grid: localized(
    'I felt the grid whenever I could see the hills at the end of a street. It vanished in the lanes behind the shops.|每当能在街道尽头望见群山，我就感觉到棋盘格局还在。一走进店铺背后的小巷，它就消失了。|通りの先に山が見えるたびに、碁盤の目を感じた。店の裏の路地に入ると、それは消えた。|길 끝에 산이 보일 때마다 격자가 느껴졌다. 가게 뒤 골목으로 들어서면 사라졌다.|J’ai senti le damier chaque fois que je voyais les collines au bout d’une rue. Il s’effaçait dans les ruelles, derrière les boutiques.|Das Raster spürte ich, wann immer am Ende einer Straße die Berge zu sehen waren. In den Gassen hinter den Läden verschwand es.',
  ),
  moat: localized(
    'The gap between moat and street really does widen. Two surveys, eight centuries apart, on one pavement.|护城河与马路之间的距离真的越来越宽。相隔八百年的两次测量，留在同一条人行道上。|堀と通りの間隔は本当に広がっていく。八百年離れた二つの測量が、一つの歩道に残っている。|해자와 도로 사이가 정말 점점 벌어진다. 800년 간격의 두 측량이 한 보도에 남아 있다.|L’écart entre la douve et la rue s’élargit vraiment. Deux arpentages, à huit siècles d’écart, sur un même trottoir.|Der Abstand zwischen Graben und Straße wächst tatsächlich. Zwei Vermessungen, acht Jahrhunderte auseinander, auf einem Gehweg.',
  ),
  piles: localized(
    'I expected dikes and found foundations. The palace stands on wooden piles that last only while they stay wet.|我以为会看到堤坝，看到的却是地基。王宫立在木桩上，而木桩只有泡在水里才不会腐烂。|堤防を見に来て、基礎に出会った。王宮を支える木の杭は、水に浸かっている間だけ腐らない。|제방을 기대했는데 기초를 보았다. 왕궁을 받치는 나무 말뚝은 젖어 있어야만 썩지 않는다.|J’attendais des digues, j’ai trouvé des fondations. Le palais repose sur des pieux de bois qui ne se conservent que sous l’eau.|Ich hatte Deiche erwartet und habe Fundamente gefunden. Der Palast steht auf Holzpfählen, die nur halten, solange sie nass bleiben.',
  ),
  canals: localized(
    'The canal ring was a drainage scheme and a land sale at once. The plots paid for the digging.|运河带既是排水工程，也是一场土地买卖。卖地的钱支付了开挖的费用。|環状運河は排水事業であり、宅地分譲でもあった。区画の代金が掘削費をまかなった。|운하 지구는 배수 사업이자 토지 분양이었다. 땅값으로 굴착 비용을 댔다.|La ceinture de canaux fut à la fois un drainage et un lotissement. Les parcelles ont payé le creusement.|Der Grachtengürtel war Entwässerung und Landverkauf zugleich. Die Parzellen bezahlten den Aushub.',
  ),
  sluices: localized(
    'A gardener told me that the sluices used to flush the canals at night, while the city slept.|一位园丁告诉我，过去人们趁全城入睡时开闸，给运河换水。|庭師によると、かつては街が眠る夜の間に水門を動かし、運河の水を入れ替えていたそうだ。|정원사의 말로는 예전에는 도시가 잠든 밤에 수문을 열어 운하의 물을 갈았다고 한다.|Un jardinier m’a raconté que les écluses rinçaient autrefois les canaux la nuit, pendant que la ville dormait.|Ein Gärtner erzählte mir, dass die Schleusen die Grachten früher nachts spülten, während die Stadt schlief.',
  ),
  souvenirs: localized(
    'I expected speeches and found souvenirs. The stones of the Bastille were carved into models within a year.|我以为会看到演说，看到的却是纪念品。不到一年，巴士底狱的石块就被雕成了模型。|演説を予想していたら、記念品があった。バスティーユの石は一年のうちに模型に彫られていた。|연설을 기대했는데 기념품을 보았다. 바스티유의 돌은 1년 만에 모형으로 조각되었다.|J’attendais des discours, j’ai trouvé des souvenirs. En un an, les pierres de la Bastille étaient devenues des maquettes.|Ich hatte Reden erwartet und habe Andenken gefunden. Binnen eines Jahres wurden aus den Steinen der Bastille Modelle.',
  ),
  windows: localized(
    'The windows were walled up to turn a church into a tomb. From outside you can still count them.|为了把教堂改成陵墓，窗户都被封死了。从外面仍能一扇扇数出来。|教会を霊廟に変えるため、窓はふさがれた。外からは今もその跡を数えられる。|교회를 묘당으로 바꾸려고 창을 막았다. 밖에서는 지금도 그 자리를 셀 수 있다.|On a muré les fenêtres pour faire d’une église un tombeau. Du dehors, on peut encore les compter.|Die Fenster wurden zugemauert, um aus einer Kirche ein Grabmal zu machen. Von außen kann man sie noch zählen.',
  ),
};

export const PHOTO_QUESTION = localized(
  'What am I looking at?|这是什么？|これは何ですか？|이것은 무엇인가요?|Qu’ai-je sous les yeux\u00a0?|Was sehe ich hier?',
);

export interface Sign {
  lines: string[];
  lang: Language;
  answer: Localized;
  period: string;
  significance: Localized;
}

export const SIGNS = {
  biwaCanal: {
    lines: ['琵琶湖疏水', '明治二十三年竣工'],
    lang: 'ja',
    answer: localized(
      'A marker for the canal that brings water from Lake Biwa through the hills into Kyoto.|这是琵琶湖疏水的标牌。这条水渠穿山而过，把琵琶湖的水引入京都。|琵琶湖の水を山越しに京都へ引く、琵琶湖疏水の標識です。|비와호의 물을 산 너머 교토로 끌어오는 수로의 표지입니다.|Une plaque du canal qui amène à Kyoto, à travers les collines, l’eau du lac Biwa.|Eine Tafel für den Kanal, der Wasser vom Biwasee durch die Berge nach Kyoto bringt.',
    ),
    period: '1885–1890',
    significance: localized(
      'It gave the former capital power, freight and a reason to grow again.|它给这座旧都带来了电力、航运和重新发展的理由。|かつての都に電力と舟運、そして再び成長する理由を与えました。|옛 수도에 전력과 물류, 다시 성장할 이유를 주었습니다.|Il a donné à l’ancienne capitale de l’énergie, du fret et une raison de grandir.|Der Kanal gab der früheren Hauptstadt Strom, einen Frachtweg und einen Grund, wieder zu wachsen.',
    ),
  },
  datum: {
    lines: ['N.A.P.', 'Normaal Amsterdams Peil'],
    lang: 'en',
    answer: localized(
      'A mark of the Amsterdam Ordnance Datum, the zero from which Dutch heights are measured.|这是阿姆斯特丹高程基准的标记，荷兰的海拔都从这个零点量起。|オランダの標高のゼロ点である、アムステルダム基準面の標識です。|네덜란드 해발 고도의 영점인 암스테르담 기준면의 표지입니다.|Un repère du niveau normal d’Amsterdam, le zéro des altitudes néerlandaises.|Eine Marke des Amsterdamer Pegels, von dem aus niederländische Höhen gemessen werden.',
    ),
    period: '1683–1684',
    significance: localized(
      'One city’s flood line became the reference for much of Europe.|一座城市的潮位线，成了欧洲许多国家的基准。|一つの都市の潮位線が、ヨーロッパの多くの国の基準になりました。|한 도시의 만조선이 유럽 여러 나라의 기준이 되었습니다.|La ligne de marée d’une ville est devenue la référence d’une bonne part de l’Europe.|Die Flutlinie einer Stadt wurde zum Bezugspunkt für große Teile Europas.',
    ),
  },
  pantheon: {
    lines: ['AUX GRANDS HOMMES', 'LA PATRIE RECONNAISSANTE'],
    lang: 'fr',
    answer: localized(
      'The dedication of the Panthéon: “To great men, from a grateful nation”.|这是先贤祠的题词：“献给伟人，祖国感念”。|パンテオンの献辞で、「偉人たちに、祖国は感謝する」という意味です。|팡테옹의 헌사로, ‘위인들에게 조국이 감사하며’라는 뜻입니다.|La dédicace gravée au fronton du Panthéon.|Die Widmung des Panthéons: „Den großen Männern das dankbare Vaterland“.',
    ),
    period: '1791–1837',
    significance: localized(
      'It was removed and put back as regimes fought over the building.|随着政权更迭，这行字被抹去，又被重新刻上。|政体が替わるたびに、消され、また刻まれました。|정권이 바뀌면서 지워졌다가 다시 새겨졌습니다.|Elle fut ôtée puis rétablie au gré des régimes qui se disputaient l’édifice.|Sie wurde entfernt und wieder angebracht, während Regime um den Bau stritten.',
    ),
  },
} satisfies Record<string, Sign>;
