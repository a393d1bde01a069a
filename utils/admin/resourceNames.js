const NUMBERED_NAME = /^(.*?)(\d{1,9})$/;

/** "Desk 4.09" gives "Desk 4.10", and a name without a final number gets " 2". */
export function incrementName(name) {
  const [, prefix, digits] = NUMBERED_NAME.exec(name) ?? [name, `${name} `, '1'];
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0');
}

/** Returns `count` names that count up from `firstName` and skip the names of `resources`. */
export function createNameSequence(firstName, count, resources) {
  const usedNames = new Set(resources.map((resource) => resource.name));
  const names = [];
  for (let name = firstName; names.length < count; name = incrementName(name)) {
    if (!usedNames.has(name)) names.push(name);
  }
  return names;
}

/**
 * Returns the resource whose name the next one of `type` continues: the one with `lastResourceId`,
 * else the one with the highest number. Only names that end in a number count.
 */
export function findPredecessor(resources, type, lastResourceId) {
  let predecessor;
  let highestNumber = -1;
  for (const resource of resources) {
    const match = resource.type === type && NUMBERED_NAME.exec(resource.name);
    if (!match) continue;
    if (resource.id === lastResourceId) return resource;
    if (Number(match[2]) > highestNumber) {
      highestNumber = Number(match[2]);
      predecessor = resource;
    }
  }
  return predecessor;
}
