import { useState } from 'react';
import { useStores } from './useStores.js';

/**
 * The text of a sheet's name field. `dismissSheet` closes the sheet and keeps the text for the next
 * sheet with the same `key`, so a stray tap outside the sheet loses nothing.
 */
export function useNameDraft(key, initialText) {
  const { nameDraft, dismissDialog } = useStores().presetActions.getState();
  const [text, setText] = useState(nameDraft?.key === key ? nameDraft.text : initialText);
  const dismissSheet = () => dismissDialog(text === initialText ? null : { key, text });
  return { text, setText, dismissSheet };
}
