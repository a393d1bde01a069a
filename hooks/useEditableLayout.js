import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { applyEdit, invertEdit, restrictToLayout } from '../utils/admin/layoutEdits';
import { useEditQueue } from './useEditQueue';
import { useErrorToast } from './useErrorToast';

/**
 * The saved zones and resources of `floor` with the unsaved edits on top, and the undo history.
 * An edit shows at once and is saved in the background.
 */
export function useEditableLayout(floor, savedResources) {
  const { haptics } = useServices();
  const showError = useErrorToast();
  const queue = useEditQueue(floor.id);
  const [history, setHistory] = useState([]);

  const layout = useMemo(() => {
    const edits = queue.entries.map((entry) => entry.edit);
    return edits.reduce(applyEdit, { zones: floor.zones, resources: savedResources });
  }, [floor.zones, savedResources, queue.entries]);

  function removeFromHistory(inverse) {
    setHistory((inverses) => inverses.filter((other) => other !== inverse));
  }

  function commitEdit(edit, onRefused = showError) {
    const inverse = invertEdit(layout, edit);
    if (inverse) setHistory((inverses) => [...inverses, inverse]);
    return queue.enqueueEdit(edit, (error) => {
      removeFromHistory(inverse);
      haptics.signalError();
      onRefused(error);
    });
  }

  /** For forms: rejects if the server refuses `edit`. A later refusal is shown as a toast. */
  async function submitEdit(edit) {
    let refusal = null;
    let isWaiting = true;
    await commitEdit(edit, (error) => {
      if (isWaiting) refusal = error;
      else showError(error);
    });
    isWaiting = false;
    if (refusal) throw refusal;
  }

  // Steps whose items have since been deleted, here or by a colleague, are skipped.
  const lastInverse = history.findLast((inverse) => restrictToLayout(layout, inverse));
  const undoingEdit = lastInverse ? restrictToLayout(layout, lastInverse) : null;

  function undoLastEdit() {
    removeFromHistory(lastInverse);
    queue.enqueueEdit(undoingEdit, showError);
  }

  return { ...layout, queue, undoingEdit, commitEdit, submitEdit, undoLastEdit };
}
