/** What the app asks before it loses unsaved edits. */
export const DISCARD_QUESTION = {
  icon: 'pencil-off-outline',
  tone: 'error',
  title: 'Discard your changes?',
  message: "They haven't been saved yet.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
} as const;
