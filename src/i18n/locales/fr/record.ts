export const record = {
  title: 'Carnet',
  search: 'Rechercher dans ce carnet',
  addNote: 'Ajouter une note',
  filters: 'Afficher',
  filter: {
    all: 'Tout',
    notes: 'Notes',
    translations: 'Traductions',
    photos: 'Photos',
    phrases: 'Phrases',
  },
  empty: {
    all: {
      title: 'Le carnet est encore vide',
      message:
        'Vos réflexions, notes, traductions et questions photo se retrouvent ici, jour après jour.',
    },
    unfiled: {
      title: 'Tout est classé',
      message: 'Les notes, traductions et photos sans voyage attendent ici.',
    },
    notes: {
      title: 'Pas encore de notes',
      message: 'Notez vos observations tant qu’elles sont fraîches.',
    },
    translations: {
      title: 'Pas encore de traductions',
      message:
        'Ce que vous dites ou saisissez dans « Traduire » est gardé sous forme de conversations.',
    },
    photos: {
      title: 'Pas encore de photos',
      message:
        'Visez une plaque, une œuvre ou un bâtiment et posez votre question.',
    },
    phrases: {
      title: 'Pas encore de phrases',
      message: 'Ajoutez une étoile à une traduction pour la garder.',
    },
  },
  beforeTrip: 'Avant le voyage',
  afterTrip: 'Après le voyage',
  type: {
    reflection: 'Réflexion',
    note: 'Note',
    translation: 'Traduction',
    phrase: 'Phrase',
    conversation: 'Conversation',
    photo: 'Question photo',
    keptPhoto: 'Photo',
  },
  turns_one: '{{count, number}} réplique',
  turns_many: '{{count, number}} répliques',
  turns_other: '{{count, number}} répliques',
  starred_one: '{{count, number}} phrase enregistrée',
  starred_many: '{{count, number}} phrases enregistrées',
  starred_other: '{{count, number}} phrases enregistrées',
  followUp: 'Question complémentaire',
  notAsked: 'question en attente',
  askNow: 'Demander maintenant',
  actionsFor: 'Plus d’actions : {{name}}',
  move: 'Déplacer vers un autre voyage',
  moveTo: 'Déplacer vers',
  moved: 'Déplacé vers « {{name}} »',
  deleted: 'Supprimé',
  deleteTitle: {
    reflection: 'Supprimer cette réflexion ?',
    note: 'Supprimer cette note ?',
    translation: 'Supprimer cette traduction ?',
    phrase: 'Supprimer cette phrase ?',
    conversation: 'Supprimer cette conversation ?',
    photo: 'Supprimer cette question photo ?',
    keptPhoto: 'Supprimer cette photo ?',
  },
  deleting: {
    text: 'Votre texte sera définitivement supprimé de ce téléphone.',
    translations_one:
      'Le texte et sa traduction seront définitivement supprimés de ce téléphone.',
    translations_many:
      'Ses {{count, number}} traductions, même marquées d’une étoile, seront définitivement supprimées de ce téléphone.',
    translations_other:
      'Ses {{count, number}} traductions, même marquées d’une étoile, seront définitivement supprimées de ce téléphone.',
    photo_one:
      'La photo et sa question seront définitivement supprimées de ce téléphone.',
    photo_many:
      'La photo et ses {{count, number}} questions seront définitivement supprimées de ce téléphone.',
    photo_other:
      'La photo et ses {{count, number}} questions seront définitivement supprimées de ce téléphone.',
    questionOnly:
      'Cette question et sa réponse seront définitivement supprimées. La photo reste avec ses autres questions.',
  },
  writeNote: 'Écrire une note',
  open: {
    Translate: 'Ouvrir « Traduire »',
    Camera: 'Ouvrir l’appareil photo',
  },
};
