export const reflection = {
  entry: {
    reflection: 'Your reflection',
    note: 'Your note',
  },
  placeholder: {
    reflection: 'Write in your own words…',
    note: 'What did you notice?',
  },
  mark: {
    saving: 'Saving…',
    saved: 'Saved',
    failed: 'Not saved',
  },
  autosaves: 'Saves as you write',
  removed: 'Removed from the record',
  overLimit:
    'Only the first {{limit, number}} characters join the record. The rest stays here as a draft.',
  copy: 'Copy text',
  copied: 'Copied',
  leave: {
    title: 'Leave without saving?',
    message:
      "Your latest changes couldn't be saved and will be lost if you leave. Stay to try again or to copy your text.",
    confirm: 'Leave',
  },
} as const;
