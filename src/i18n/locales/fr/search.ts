export const search = {
  field: 'Rechercher',
  clear: 'Effacer la recherche',
  start: {
    title: 'Que cherchez-vous ?',
    library:
      'Retrouvez une ville, un sujet, une étape ou ce que vous avez écrit, traduit ou photographié. L’ordre des mots est libre.',
    record:
      'Retrouvez ce que vous avez écrit, traduit ou photographié dans ce carnet.',
  },
  none: {
    title: 'Aucun résultat',
    message:
      'Vérifiez l’orthographe, ou essayez des mots moins nombreux ou plus courts.',
  },
  tooLong: {
    title: 'Cette recherche est trop longue',
    message:
      'Limitez-la à {{limit, number}} caractères. Quelques mots suffisent.',
  },
  widen: 'Chercher partout',
  group: {
    journey: 'Voyages',
    reflection: 'Notes et réflexions',
    translation: 'Traductions',
    photo: 'Questions photo',
    stop: 'Étapes',
  },
  showMore: 'Afficher plus',
  shown_one: '{{count, number}} résultat affiché',
  shown_many: '{{count, number}} résultats affichés',
  shown_other: '{{count, number}} résultats affichés',
  scopes: 'Rechercher dans',
  scope: {
    record: 'Ce carnet',
    library: 'Toute la bibliothèque',
  },
};
