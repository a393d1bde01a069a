import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {object} QueuedReport
 * @property {string} id Also the request's idempotency key.
 * @property {string} userId The author, whose session alone may show and send the report.
 * @property {string} orgId
 * @property {{id: string, floorId: string, name: string, floorName: string}} resource
 * @property {string} category
 * @property {string} description
 * @property {string | null} photoName The photo's name in `services.photoStorage`.
 * @property {number} createdAt
 * @property {string | null} refusalCode The error code with which the report was refused.
 */

/** The fault reports that the server has not confirmed, oldest first. It outlives sessions. */
export const useReportQueueStore = createPersistedStore(
  (set) => ({
    /** @type {QueuedReport[]} */
    reports: [],
    sendingIds: [],
    /** The organisation whose My reports opens as soon as its screens are mounted. */
    requestedOrgId: null,
    setRequestedOrgId: (requestedOrgId) => set({ requestedOrgId }),
    putReport: (report) =>
      set(({ reports }) => ({
        reports: [...reports.filter(({ id }) => id !== report.id), report].sort(
          (first, second) => first.createdAt - second.createdAt,
        ),
      })),
    removeReport: (reportId) =>
      set(({ reports }) => ({ reports: reports.filter(({ id }) => id !== reportId) })),
    markRefused: (reportId, refusalCode) =>
      set(({ reports }) => ({
        reports: reports.map((report) =>
          report.id === reportId ? { ...report, refusalCode } : report,
        ),
      })),
    markSending: (reportId) => set(({ sendingIds }) => ({ sendingIds: [...sendingIds, reportId] })),
    clearSending: (reportId) =>
      set(({ sendingIds }) => ({ sendingIds: sendingIds.filter((id) => id !== reportId) })),
  }),
  { name: 'floorspot.reportQueue', version: 1, partialize: ({ reports }) => ({ reports }) },
);

export function getQueuedReport(reportId) {
  return useReportQueueStore.getState().reports.find(({ id }) => id === reportId);
}

/** Returns the reports of `userId` in all organisations. */
export function getUserReports(userId) {
  return useReportQueueStore.getState().reports.filter((report) => report.userId === userId);
}
