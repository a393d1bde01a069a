import { createMembership } from '../test/fixtures';
import { selectMembership, useSessionStore } from './sessionStore';

const NORTHWIND = createMembership({ id: 'membership-1', orgId: 'org-1' });
const CANAL_WORKS = createMembership({ id: 'membership-2', orgId: 'org-2' });

function setMemberships(memberships) {
  useSessionStore.getState().setAccount({ memberships });
  return selectMembership(useSessionStore.getState());
}

beforeEach(() => useSessionStore.getState().clearSession());

test('an invitation to another organisation keeps the open one', () => {
  setMemberships([NORTHWIND]);

  expect(setMemberships([CANAL_WORKS, NORTHWIND])).toBe(NORTHWIND);
});

test('removal from the open organisation selects a remaining one', () => {
  setMemberships([NORTHWIND, CANAL_WORKS]);

  expect(setMemberships([CANAL_WORKS])).toBe(CANAL_WORKS);
});
