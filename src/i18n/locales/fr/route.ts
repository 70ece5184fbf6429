export const route = {
  view: {
    label: 'Affichage',
    list: 'Liste',
    map: 'Carte',
  },
  allDays: 'Tout',
  objectives: 'Objectifs d’apprentissage',
  prompts: 'Pistes de réflexion',
  writeReflection: 'Écrire une réflexion',
  record: 'Carnet',
  report: 'Rapport',
  stop: {
    numbered: 'Étape {{number}} : {{name}}',
    why: 'Pourquoi c’est important',
    questions: 'Questions à se poser',
    visited: 'Visité',
    own: 'Ajoutée par vous',
    unconfirmed: 'Emplacement non confirmé',
    writeNote: 'Écrire une note',
    note: 'Votre note',
    askCamera: 'Poser une question photo',
    openInMaps: 'Ouvrir dans Maps',
    noMapsApp: 'Aucune app de cartes n’a pu ouvrir ce lieu.',
  },
  distance: {
    metres: '{{amount, number}} m à vol d’oiseau',
    kilometres: '{{amount, number}} km à vol d’oiseau',
  },
  stream: {
    planningDay: 'Journée en préparation',
    writingStop: 'Étape en cours de rédaction',
    missing: 'Pas encore créée',
    whole: 'Votre itinéraire est prêt',
  },
  resume: {
    action: 'Reprendre la création',
    nothing: 'Rien n’est encore arrivé',
    stops_one: 'Étape reçue : {{arrived}} sur {{count}}',
    stops_many: 'Étapes reçues : {{arrived}} sur {{count}}',
    stops_other: 'Étapes reçues : {{arrived}} sur {{count}}',
    days_one:
      '{{count}} étape reçue, jours planifiés : {{planned}} sur {{days}}',
    days_many:
      '{{count}} étapes reçues, jours planifiés : {{planned}} sur {{days}}',
    days_other:
      '{{count}} étapes reçues, jours planifiés : {{planned}} sur {{days}}',
    interrupted: 'La création a été interrompue.',
    connectionLost: 'La connexion a été perdue.',
  },
  map: {
    unpinned_one: '{{count}} étape sans repère',
    unpinned_many: '{{count}} étapes sans repère',
    unpinned_other: '{{count}} étapes sans repère',
    offline: 'Hors ligne : des rues peuvent manquer',
    showList: 'Voir la liste',
    noPins: {
      title: 'Aucun repère à afficher',
      message:
        'Seuls les lieux confirmés ont un repère. Dans la liste, « Ouvrir dans Maps » cherche une étape par son nom.',
    },
    waiting: {
      title: 'Les repères arrivent',
      message: 'Ils apparaissent dès que la journée est planifiée.',
    },
    noKey: {
      title: 'La carte est indisponible',
      message:
        'Cette version n’a pas de clé Google Maps. Dans la liste, « Ouvrir dans Maps » montre chaque étape dans votre app de cartes.',
    },
  },
  moveStartDate: 'Changer la date de début',
  movedTo: 'Nouvelles dates : {{dates}}',
  edit: {
    title: 'Modifier les étapes',
    locked: 'Une fois l’itinéraire complet',
    up: 'Monter : {{name}}',
    down: 'Descendre : {{name}}',
    remove: 'Retirer : {{name}}',
  },
  emptyDay: 'Aucune étape ce jour-là',
  removal: {
    title: 'Retirer cette étape ?',
    message:
      'L’étape « {{name}} » sera retirée. Vos notes et photos de ce lieu restent dans le carnet.',
    confirm: 'Retirer',
  },
  add: {
    title: 'Ajouter une étape',
    name: 'Nom du lieu',
    hint: 'Le nom complet ou local aide à placer le repère.',
    missing: 'Saisissez le nom d’un lieu.',
    confirm: 'Ajouter',
  },
  pin: {
    find: 'Chercher son repère',
    pinned: 'Repère placé sur la carte',
    unknown: 'Étape gardée sans repère : ce nom est introuvable.',
    offline: 'Étape gardée sans repère. La recherche nécessite une connexion.',
    failed: 'Étape gardée sans repère. Réessayez plus tard.',
  },
};
