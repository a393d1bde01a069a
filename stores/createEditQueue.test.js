import { ApiError } from '../api/ApiError';
import { createEditQueue } from './createEditQueue';

const TIMEOUT = new ApiError({ code: 'timeout' });
const REFUSAL = new ApiError({ code: 'outside_plan' }, 422);

function setUpQueue() {
  const saveEdit = jest.fn(async () => {});
  const store = createEditQueue(saveEdit);
  return {
    ...store.getState(),
    saveEdit,
    getPendingEdits: () => store.getState().entries.map((entry) => entry.edit),
    getError: () => store.getState().error,
  };
}

test('sends an edit only after the one before it is saved', async () => {
  const { saveEdit, enqueueEdit } = setUpQueue();

  enqueueEdit('create');
  const draining = enqueueEdit('move');

  expect(saveEdit.mock.calls).toEqual([['create']]);
  await expect(draining).resolves.toBe(true);
  expect(saveEdit.mock.calls).toEqual([['create'], ['move']]);
});

test('keeps every edit after a transient failure', async () => {
  const { saveEdit, enqueueEdit, getPendingEdits, getError } = setUpQueue();
  saveEdit.mockRejectedValueOnce(TIMEOUT);

  enqueueEdit('create');

  await expect(enqueueEdit('move')).resolves.toBe(false);
  expect(getPendingEdits()).toEqual(['create', 'move']);
  expect(getError()).toBe(TIMEOUT);
});

test('resumes with the edit that failed', async () => {
  const { saveEdit, enqueueEdit, sendEdits, getError } = setUpQueue();
  saveEdit.mockRejectedValueOnce(TIMEOUT);
  await enqueueEdit('create');

  await sendEdits();

  expect(saveEdit.mock.calls).toEqual([['create'], ['create']]);
  expect(getError()).toBeNull();
});

test('reports a refused edit and goes on with the next', async () => {
  const { saveEdit, enqueueEdit, getPendingEdits } = setUpQueue();
  const onRefused = jest.fn();
  saveEdit.mockRejectedValueOnce(REFUSAL);

  enqueueEdit('move', onRefused);
  await enqueueEdit('rename');

  expect(onRefused).toHaveBeenCalledWith(REFUSAL);
  expect(saveEdit).toHaveBeenLastCalledWith('rename');
  expect(getPendingEdits()).toEqual([]);
});
