import { useState } from 'react';

/**
 * A form's changes to `stored`. `changes` holds only the fields that differ, so saving it keeps
 * what someone else changed in other fields meanwhile. A stored null counts as empty text.
 */
export function useEdits(stored) {
  const [edits, setEdits] = useState({});
  const getStoredValue = (name) => stored[name] ?? '';
  const changedEntries = Object.entries(edits).filter(
    ([name, value]) => value !== getStoredValue(name),
  );

  return {
    changes: Object.fromEntries(changedEntries),
    hasChanges: changedEntries.length > 0,
    getValue: (name) => edits[name] ?? getStoredValue(name),
    setValue: (name, value) => setEdits((current) => ({ ...current, [name]: value })),
  };
}
