/**
 * The changes that the floor editor makes to a layout, `{resources, zones}`. New items carry ids
 * made by the app, so applying an edit a second time changes nothing.
 *
 * @typedef {'resources' | 'zones'} Collection
 * @typedef {{action: 'create', collection: Collection, items: object[]}
 *   | {action: 'update', collection: Collection, id: string, changes: object}
 *   | {action: 'delete', collection: Collection, ids: string[]}} Edit
 */

const findItem = (items, id) => items.find((item) => item.id === id);

/** Returns `items`, the edit's collection, after `edit`. */
export function applyToItems(items, edit) {
  switch (edit.action) {
    case 'create':
      return [...items, ...edit.items.filter(({ id }) => !findItem(items, id))];
    case 'update':
      return items.map((item) => (item.id === edit.id ? { ...item, ...edit.changes } : item));
    case 'delete':
      return items.filter((item) => !edit.ids.includes(item.id));
  }
}

export function applyEdit(layout, edit) {
  return { ...layout, [edit.collection]: applyToItems(layout[edit.collection], edit) };
}

/** Returns the edit that undoes `edit` on `layout`, or null for a deletion, which is final. */
export function invertEdit(layout, edit) {
  const { action, collection } = edit;
  if (action === 'delete') return null;
  if (action === 'create') {
    return { action: 'delete', collection, ids: edit.items.map((item) => item.id) };
  }
  const item = findItem(layout[collection], edit.id);
  if (!item) return null;
  const oldEntries = Object.keys(edit.changes).map((field) => [field, item[field]]);
  return { ...edit, changes: Object.fromEntries(oldEntries) };
}

/** Limits an update or a deletion to the items that `layout` still has. Null if there are none. */
export function restrictToLayout(layout, edit) {
  const items = layout[edit.collection];
  if (edit.action === 'update') return findItem(items, edit.id) ? edit : null;
  const ids = edit.ids.filter((id) => findItem(items, id));
  return ids.length > 0 ? { ...edit, ids } : null;
}

/** Returns those of `fields` that differ from `item`, so that a colleague's changes survive. */
export function getChangedFields(item, fields) {
  const isChanged = ([field, value]) => JSON.stringify(value) !== JSON.stringify(item[field]);
  return Object.fromEntries(Object.entries(fields).filter(isChanged));
}
