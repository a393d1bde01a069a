import { applyEdit, getChangedFields, invertEdit, restrictToLayout } from './layoutEdits';

const collection = 'resources';
const LAYOUT = { resources: [{ id: 'a', name: 'Desk 1', x: 1, y: 1 }], zones: [] };
const CREATION = { action: 'create', collection, items: [{ id: 'b' }, { id: 'c' }] };
const MOVE = { action: 'update', collection, id: 'a', changes: { x: 5, y: 6 } };
const DELETION = { action: 'delete', collection, ids: ['a'] };

test.each([CREATION, MOVE])('the inverse of $action restores the layout', (edit) => {
  const editedLayout = applyEdit(LAYOUT, edit);

  expect(editedLayout).not.toEqual(LAYOUT);
  expect(applyEdit(editedLayout, invertEdit(LAYOUT, edit))).toEqual(LAYOUT);
});

test.each([CREATION, MOVE, DELETION])('$action is idempotent', (edit) => {
  const editedLayout = applyEdit(LAYOUT, edit);
  expect(applyEdit(editedLayout, edit)).toEqual(editedLayout);
});

test('a deletion has no inverse', () => {
  expect(invertEdit(LAYOUT, DELETION)).toBeNull();
});

test('a deletion is restricted to the items that remain', () => {
  expect(restrictToLayout(LAYOUT, { ...DELETION, ids: ['a', 'deleted'] })).toEqual(DELETION);
});

test('an update of a deleted item is dropped', () => {
  expect(restrictToLayout(applyEdit(LAYOUT, DELETION), MOVE)).toBeNull();
});

test('unchanged fields are left out, arrays included', () => {
  const item = { name: 'Desk 1', attributes: ['quiet'] };
  expect(getChangedFields(item, { name: 'Lab', attributes: ['quiet'] })).toEqual({ name: 'Lab' });
});
