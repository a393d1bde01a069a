import { createResource, getBerlinTime, NOW } from './fixtures';

export const PRINTER = createResource({
  id: 'printer-1',
  type: 'equipment',
  equipmentType: 'printer',
  name: 'Printer 4A',
});

/** A fault detail: an open fault on the printer, reported at 07:48. */
export function createFault({ resource = PRINTER, ...fields } = {}) {
  return {
    id: 'fault-1',
    resourceId: resource.id,
    resource,
    reporterId: 'user-2',
    reporterName: 'Mina Kim',
    isMine: false,
    category: 'broken',
    description: 'Tray 2 jams.',
    photoUrl: null,
    status: 'open',
    note: null,
    createdAt: getBerlinTime('07:48'),
    updatedAt: getBerlinTime('07:48'),
    history: [],
    unresolvedCount: 1,
    ...fields,
  };
}

/** The printer's fault after Henrik Falk has moved it to `status`. */
export function createChangedFault(status, note = null, fields = {}) {
  const change = { id: 1, status, note, actorName: 'Henrik Falk', createdAt: NOW };
  return createFault({ status, note, updatedAt: NOW, history: [change], ...fields });
}

export function createQueuedReport(fields) {
  return {
    id: 'report-1',
    userId: 'user-1',
    orgId: 'org-1',
    resource: PRINTER,
    category: 'broken',
    description: 'Tray 2 jams.',
    photoName: null,
    createdAt: Date.parse(NOW),
    refusalCode: null,
    ...fields,
  };
}
