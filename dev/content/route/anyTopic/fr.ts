import type { FieldMethods } from '../lesson';

export const fr: FieldMethods = ({ city, topic }) => [
  [
    {
      title: 'Partir des indices',
      activity:
        'Relevez cinq choses visibles qui touchent à votre sujet, sans encore les expliquer.',
      whyItMatters: `Cette simple liste servira à éprouver vos idées futures sur le thème ${topic}.`,
      questions: [
        'Qu’avez-vous remarqué seulement au bout de dix minutes ?',
        'Quel élément de votre liste échapperait à une photo ?',
      ],
    },
    {
      title: 'Qui raconte ?',
      activity:
        'Choisissez un panneau, notez qui l’a rédigé, puis réécrivez-le d’un autre point de vue.',
      whyItMatters: `Ce que la ville choisit de dire du thème ${topic} est aussi un indice.`,
      questions: [
        'Quelle voix manque sur les panneaux ?',
        'Que montre le lieu que ses panneaux ne disent pas ?',
      ],
    },
    {
      title: 'Prendre la mesure',
      activity: 'Mesurez un espace en pas et dessinez-en le plan.',
      whyItMatters: `Tailles et distances révèlent des priorités que les livres sur le thème ${topic} passent sous silence.`,
      questions: [
        'À quoi a-t-on donné le plus de place ?',
        'Qu’est-ce qui est plus grand ou plus petit que prévu ?',
      ],
    },
  ],
  [
    {
      title: 'La plus ancienne trace',
      activity:
        'Cherchez la plus vieille chose que vous puissiez dater, et notez votre méthode.',
      whyItMatters: `Les débuts ont fixé le cadre dans lequel le thème ${topic} a ensuite évolué.`,
      questions: [
        'Sur quoi repose votre datation ?',
        'Pourquoi a-t-on gardé ceci plutôt qu’autre chose ?',
      ],
    },
    {
      title: 'Raccords et réparations',
      activity: 'Photographiez trois endroits où l’ancien rencontre le neuf.',
      whyItMatters:
        'Chaque modification marque un moment où les besoins ont changé.',
      questions: [
        'Quel changement est venu en premier, et à quoi le voit-on ?',
        'La réparation est-elle cachée ou mise en valeur ?',
      ],
    },
    {
      title: 'Hier et aujourd’hui',
      activity:
        'Trouvez une image ancienne du lieu et placez-vous au même endroit.',
      whyItMatters:
        'Deux vues d’un même point séparent ce qui dure de ce qui ne fut qu’une mode.',
      questions: [
        'Qu’est-ce qui est resté exactement à sa place ?',
        'Qui regretterait ce qui a disparu ?',
      ],
    },
  ],
  [
    {
      title: 'En coulisses',
      activity:
        'Notez tous les métiers exercés autour de vous, même les plus discrets.',
      whyItMatters: `Le travail quotidien porte, sur le thème ${topic}, un savoir rarement écrit.`,
      questions: [
        'Quelle tâche manquerait la première si elle cessait ?',
        'Quels outils semblent les plus usés ?',
      ],
    },
    {
      title: 'Habitués et visiteurs',
      activity:
        'Pendant dix minutes, comptez qui s’attarde et qui ne fait que passer.',
      whyItMatters: 'L’usage d’un lieu s’écarte souvent de ce qui était prévu.',
      questions: [
        'À quoi distingue-t-on un habitué d’un visiteur ?',
        'Qui est tout à fait absent ?',
      ],
    },
    {
      title: 'Une bonne question',
      activity:
        'Demandez à une personne disponible ce qui a changé depuis sa première venue.',
      whyItMatters: `Un témoignage peut ébranler le récit officiel sur le thème ${topic}.`,
      questions: [
        'Qu’a-t-elle mentionné en premier ?',
        'Voyez-vous une trace du changement décrit ?',
      ],
    },
    {
      title: 'Règles tacites',
      activity:
        'Notez trois règles que chacun suit sans qu’aucun panneau les énonce.',
      whyItMatters:
        'Les habitudes montrent ce que l’on juge ici trop évident pour l’expliquer.',
      questions: [
        'Comment un nouveau venu apprend-il quoi faire ?',
        'Que se passe-t-il quand quelqu’un se trompe ?',
      ],
    },
  ],
  [
    {
      title: 'Suivre un matériau',
      activity: 'Choisissez un matériau et cherchez d’où il vient.',
      whyItMatters: `Les matériaux relient le thème ${topic} à des échanges, des savoir-faire et des paysages lointains.`,
      questions: [
        'Où s’est-il usé, où a-t-il tenu ?',
        'Par quoi le remplacerait-on aujourd’hui ?',
      ],
    },
    {
      title: 'Qui paie ?',
      activity:
        'Cherchez les noms des propriétaires, donateurs et mécènes, ainsi que les prix.',
      whyItMatters: `Le financement décide quelles idées sur le thème ${topic} deviennent réalité.`,
      questions: [
        'Quel nom est le plus en vue ?',
        'Où voit-on que l’argent a manqué ?',
      ],
    },
    {
      title: 'Entrées et sorties',
      activity:
        'Suivez le trajet des personnes, des marchandises et des déchets.',
      whyItMatters:
        'Les flux dévoilent des liens qu’une vue immobile dissimule.',
      questions: [
        'Où fait-on la queue, où les choses s’entassent-elles ?',
        'Quel trajet est soustrait aux regards ?',
      ],
    },
  ],
  [
    {
      title: 'Garder ou remplacer',
      activity: 'Choisissez une chose protégée et une chose remplacée.',
      whyItMatters: `Conserver, c’est toujours juger de ce qui compte dans le thème ${topic}.`,
      questions: [
        'Comment justifie-t-on cette protection ?',
        'Après avoir vu les deux, auriez-vous fait le même choix ?',
      ],
    },
    {
      title: 'Limites et seuils',
      activity:
        'Longez la limite du lieu et marquez chaque point où l’accès change.',
      whyItMatters: 'Les limites montrent à qui le lieu est destiné.',
      questions: [
        'Où sentez-vous pour la première fois qu’il faut une permission ?',
        'Pourrait-on suivre votre trajet en fauteuil roulant ?',
      ],
    },
    {
      title: 'Usages rivaux',
      activity:
        'Observez un endroit que deux groupes veulent utiliser différemment.',
      whyItMatters: `Les petites frictions rendent visibles les grands débats sur le thème ${topic}.`,
      questions: [
        'Qui cède la place à qui ?',
        'Qu’a-t-on ajouté pour préserver la paix ?',
      ],
    },
    {
      title: 'Le contre-exemple',
      activity: 'Cherchez une chose qui contredit votre meilleure idée.',
      whyItMatters: `Une idée sur le thème ${topic} ne vaut que si elle résiste à un cas gênant.`,
      questions: [
        'Qu’est-ce qui échappe ici à votre explication ?',
        'Est-ce une exception ou le signe d’une autre logique ?',
      ],
    },
  ],
  [
    {
      title: 'Idées empruntées',
      activity: 'Trouvez une forme, un mot ou une technique venus d’ailleurs.',
      whyItMatters: `Les emprunts situent ${city} dans l’histoire plus vaste du thème ${topic}.`,
      questions: [
        'Qu’a-t-on modifié pour l’adapter ici ?',
        'Son origine est-elle indiquée quelque part ?',
      ],
    },
    {
      title: 'Ici seulement',
      activity:
        'Notez trois choses qui tiennent au climat, au sol ou à la langue.',
      whyItMatters: `Les conditions locales expliquent que le thème ${topic} varie d’une ville à l’autre.`,
      questions: [
        'Quels sons, quelles odeurs n’existent pas chez vous ?',
        'Comment ce lieu vivrait-il en une autre saison ?',
      ],
    },
    {
      title: 'Un jumeau chez vous',
      activity:
        'Pensez à l’équivalent le plus proche chez vous et listez les différences.',
      whyItMatters: `Comparer transforme vos impressions sur le thème ${topic} en affirmations vérifiables.`,
      questions: [
        'Quelle différence vous frappe d’abord ?',
        'Quel problème les deux lieux ont-ils dû résoudre ?',
      ],
    },
  ],
  [
    {
      title: 'Signes de changement',
      activity: 'Cherchez ce qui est tout neuf, provisoire ou en chantier.',
      whyItMatters: `Les expériences annoncent l’avenir du thème ${topic} bien avant les rapports officiels.`,
      questions: [
        'Qu’essaie-t-on ici ?',
        'À quoi verrait-on que cela a réussi ?',
      ],
    },
    {
      title: 'Dans cinquante ans',
      activity:
        'Dessinez une vue telle que vous l’imaginez dans cinquante ans.',
      whyItMatters: 'Prévoir oblige à dire quelles forces comptent le plus.',
      questions: [
        'Qu’est-ce qui paraît déjà sous tension ?',
        'Que défendrait-on à tout prix ?',
      ],
    },
    {
      title: 'Votre propre récit',
      activity:
        'Reprenez la liste du premier jour et écrivez en cent mots ce que vous y ajouteriez.',
      whyItMatters: `Présenter le thème ${topic} avec vos propres mots montre ce que vous avez vraiment appris.`,
      questions: [
        'Que voyez-vous ici qui vous aurait échappé le premier jour ?',
        'Que ne savez-vous toujours pas expliquer ?',
      ],
    },
  ],
];
