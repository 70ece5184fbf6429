import type { FieldMethods } from '../lesson';

export const de: FieldMethods = ({ city, topic }) => [
  [
    {
      title: 'Mit dem Befund beginnen',
      activity:
        'Notiere fünf sichtbare Dinge, die dein Thema berühren, noch ohne sie zu erklären.',
      whyItMatters: `An dieser schlichten Liste kannst du später deine Ideen zum Thema ${topic} prüfen.`,
      questions: [
        'Was ist dir erst nach zehn Minuten aufgefallen?',
        'Welcher Punkt deiner Liste wäre auf keinem Foto zu sehen?',
      ],
    },
    {
      title: 'Wer erzählt?',
      activity:
        'Suche eine Tafel, notiere, von wem sie stammt, und schreib sie aus anderer Sicht neu.',
      whyItMatters: `Auch was ${city} über das Thema ${topic} erzählt, ist ein Befund.`,
      questions: [
        'Wessen Stimme fehlt auf den Tafeln?',
        'Was zeigt der Ort, das auf keiner Tafel steht?',
      ],
    },
    {
      title: 'Maß nehmen',
      activity: 'Schreite einen Raum ab und zeichne einen groben Grundriss.',
      whyItMatters: `Größen und Abstände verraten Prioritäten, die Bücher zum Thema ${topic} übergehen.`,
      questions: [
        'Was hat den meisten Platz bekommen?',
        'Was ist größer oder kleiner als gedacht?',
      ],
    },
  ],
  [
    {
      title: 'Die älteste Spur',
      activity:
        'Suche das Älteste, das du datieren kannst, und notiere dein Vorgehen.',
      whyItMatters: `Die Anfänge setzten den Rahmen, in dem sich das Thema ${topic} später entwickelte.`,
      questions: [
        'Worauf stützt sich deine Datierung?',
        'Warum blieb gerade dies erhalten?',
      ],
    },
    {
      title: 'Nähte und Reparaturen',
      activity: 'Fotografiere drei Stellen, an denen Alt auf Neu trifft.',
      whyItMatters:
        'Jeder Umbau markiert einen Moment, in dem sich Bedürfnisse änderten.',
      questions: [
        'Welche Änderung kam zuerst, und woran sieht man das?',
        'Wird die Reparatur versteckt oder gezeigt?',
      ],
    },
    {
      title: 'Damals und heute',
      activity:
        'Suche ein altes Bild des Ortes und stell dich an denselben Punkt.',
      whyItMatters: `Zwei Ansichten vom selben Punkt trennen beim Thema ${topic} das Bleibende von der Mode.`,
      questions: [
        'Was steht noch genau an seinem Platz?',
        'Wer würde vermissen, was fehlt?',
      ],
    },
  ],
  [
    {
      title: 'Hinter den Kulissen',
      activity:
        'Notiere jede Arbeit, die um dich herum getan wird, auch die unscheinbare.',
      whyItMatters: `In der täglichen Arbeit steckt Wissen zum Thema ${topic}, das selten aufgeschrieben wird.`,
      questions: [
        'Welche Tätigkeit würde man zuerst vermissen?',
        'Welche Werkzeuge sind am stärksten abgenutzt?',
      ],
    },
    {
      title: 'Stammgäste und Besucher',
      activity: 'Zähle zehn Minuten lang, wer bleibt und wer nur vorbeigeht.',
      whyItMatters: 'Ein Ort wird oft anders genutzt als geplant.',
      questions: [
        'Woran unterscheidest du Stammgäste von Besuchern?',
        'Wer fehlt hier ganz?',
      ],
    },
    {
      title: 'Eine gute Frage',
      activity:
        'Frag jemanden, der Zeit hat, was sich seit dem ersten Besuch verändert hat.',
      whyItMatters: `Ein Bericht aus erster Hand kann die offizielle Erzählung zum Thema ${topic} erschüttern.`,
      questions: [
        'Was wurde zuerst genannt?',
        'Siehst du eine Spur der beschriebenen Veränderung?',
      ],
    },
    {
      title: 'Ungeschriebene Regeln',
      activity:
        'Notiere drei Regeln, die alle befolgen, obwohl sie nirgends stehen.',
      whyItMatters: `Gewohnheiten zeigen, was man in ${city} für selbstverständlich hält.`,
      questions: [
        'Wie lernen Neulinge, was hier zu tun ist?',
        'Was geschieht, wenn jemand es falsch macht?',
      ],
    },
  ],
  [
    {
      title: 'Einem Material folgen',
      activity: 'Wähle ein Material und finde heraus, woher es stammt.',
      whyItMatters: `Materialien verbinden das Thema ${topic} mit Handel, Handwerk und Landschaft weit über die Stadt hinaus.`,
      questions: [
        'Wo ist es abgenutzt, wo hat es gehalten?',
        'Was würde man heute stattdessen verwenden?',
      ],
    },
    {
      title: 'Wer zahlt?',
      activity:
        'Suche nach Namen von Eigentümern, Stiftern und Sponsoren sowie nach Preisen.',
      whyItMatters: `Das Geld entscheidet, welche Ideen zum Thema ${topic} verwirklicht werden.`,
      questions: [
        'Wessen Name fällt am meisten auf?',
        'Wo sieht man, dass das Geld knapp wurde?',
      ],
    },
    {
      title: 'Hinein und hinaus',
      activity: 'Verfolge, wie Menschen, Waren und Abfall kommen und gehen.',
      whyItMatters:
        'Wer den Wegen folgt, sieht Verbindungen, die eine Momentaufnahme verbirgt.',
      questions: [
        'Wo staut oder stapelt sich etwas?',
        'Welcher Weg bleibt den Blicken entzogen?',
      ],
    },
  ],
  [
    {
      title: 'Erhalten oder ersetzt',
      activity:
        'Wähle etwas, das geschützt wurde, und etwas, das ersetzt wurde.',
      whyItMatters: `Wer bewahrt, urteilt darüber, was beim Thema ${topic} zählt.`,
      questions: [
        'Wie wird der Schutz begründet?',
        'Hättest du dich im direkten Vergleich ebenso entschieden?',
      ],
    },
    {
      title: 'Ränder und Schwellen',
      activity:
        'Geh den Rand des Geländes ab und markiere, wo sich der Zugang ändert.',
      whyItMatters: 'Grenzen zeigen, für wen ein Ort gedacht ist.',
      questions: [
        'Wo glaubst du zum ersten Mal, eine Erlaubnis zu brauchen?',
        'Wäre dein Weg auch im Rollstuhl möglich?',
      ],
    },
    {
      title: 'Konkurrierende Nutzungen',
      activity:
        'Beobachte eine Stelle, die zwei Gruppen verschieden nutzen wollen.',
      whyItMatters: `Kleine Reibungen machen die großen Debatten zum Thema ${topic} sichtbar.`,
      questions: [
        'Wer weicht wem aus?',
        'Was wurde ergänzt, um Streit zu vermeiden?',
      ],
    },
    {
      title: 'Das Gegenbeispiel',
      activity: 'Suche etwas, das deiner bisher besten Idee widerspricht.',
      whyItMatters: `Eine Idee zum Thema ${topic} taugt nur, wenn sie einen unbequemen Fall übersteht.`,
      questions: [
        'Was passt hier nicht zu deiner Erklärung?',
        'Ist es eine Ausnahme oder Zeichen eines anderen Musters?',
      ],
    },
  ],
  [
    {
      title: 'Geliehene Ideen',
      activity: 'Finde eine Form, ein Wort oder eine Technik von anderswo.',
      whyItMatters: `Entlehnungen ordnen ${city} in die größere Geschichte des Themas ${topic} ein.`,
      questions: [
        'Was wurde verändert, damit es hierher passt?',
        'Wird die Herkunft irgendwo genannt?',
      ],
    },
    {
      title: 'Nur hier',
      activity:
        'Notiere drei Dinge, die von Klima, Boden oder Sprache abhängen.',
      whyItMatters: `Örtliche Bedingungen erklären, warum das Thema ${topic} in jeder Stadt anders aussieht.`,
      questions: [
        'Was hörst oder riechst du, das es zu Hause nicht gibt?',
        'Wie funktioniert dieser Ort zu einer anderen Jahreszeit?',
      ],
    },
    {
      title: 'Ein Zwilling daheim',
      activity:
        'Denk an das nächste Gegenstück zu Hause und liste die Unterschiede auf.',
      whyItMatters: `Der Vergleich macht aus Eindrücken zum Thema ${topic} prüfbare Aussagen.`,
      questions: [
        'Welcher Unterschied fällt dir zuerst auf?',
        'Welches Problem mussten beide Orte lösen?',
      ],
    },
  ],
  [
    {
      title: 'Zeichen des Wandels',
      activity: 'Suche, was ganz neu, vorläufig oder noch im Bau ist.',
      whyItMatters: `Versuche deuten die Zukunft des Themas ${topic} früher an als jeder Bericht.`,
      questions: [
        'Was wird hier ausprobiert?',
        'Woran würde man den Erfolg erkennen?',
      ],
    },
    {
      title: 'In fünfzig Jahren',
      activity:
        'Skizziere eine Ansicht so, wie du sie in fünfzig Jahren erwartest.',
      whyItMatters:
        'Eine Prognose zwingt dich zu sagen, welche Kräfte am meisten zählen.',
      questions: [
        'Was wirkt schon heute überlastet?',
        'Wofür würden die Menschen kämpfen?',
      ],
    },
    {
      title: 'In eigenen Worten',
      activity:
        'Nimm die Liste vom ersten Tag und ergänze sie in hundert Wörtern.',
      whyItMatters: `Wer das Thema ${topic} in eigene Worte fasst, merkt, was wirklich hängen geblieben ist.`,
      questions: [
        'Was siehst du hier, das dir am ersten Tag entgangen wäre?',
        'Was kannst du noch immer nicht erklären?',
      ],
    },
  ],
];
