/** What to tell the user about each `status` of the entitlement store, with its theme colour. */
export const PURCHASE_MESSAGES = {
  purchasing: { tone: 'muted', text: 'Waiting for the store…' },
  restoring: { tone: 'muted', text: 'Looking for your purchase…' },
  pending: { tone: 'accent', text: 'Waiting for approval. Siang unlocks as soon as it’s given.' },
  purchased: { tone: 'signal', text: 'Thank you for your purchase.' },
  restored: { tone: 'signal', text: 'Purchase restored.' },
  refused: { tone: 'danger', text: 'The store declined the purchase. Nothing has changed.' },
  nothingToRestore: { tone: 'danger', text: 'The store found no purchase for this account.' },
  unreachable: {
    tone: 'danger',
    text: 'Can’t reach the store. Keep playing, and try again later.',
  },
};
