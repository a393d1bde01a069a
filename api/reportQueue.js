import { getQueuedReport, useReportQueueStore } from '../stores/reportQueueStore';
import { ApiError } from './ApiError';

// A photo needs longer than an ordinary request on a weak connection.
const UPLOAD_TIMEOUT = 60_000;
// These statuses concern the session or the moment, not the report.
const RETRYABLE_STATUSES = [401, 408, 429];

function isRefusal(error) {
  return (
    error instanceof ApiError && !error.isTransient && !RETRYABLE_STATUSES.includes(error.status)
  );
}

/** Creates the operations on queued fault reports, for the session of `api`. */
export function createReportQueue({ api, imagePicker, photoStorage }) {
  const queue = useReportQueueStore.getState();

  async function openPhoto(photoName) {
    const uri = await photoStorage.getPhotoUri(photoName);
    if (uri) return imagePicker.openImage({ uri });
    throw new ApiError({ code: 'photo_missing', message: `No stored photo ${photoName}` }, 410);
  }

  async function postReport(report) {
    const body = new FormData();
    body.append('resourceId', report.resource.id);
    body.append('category', report.category);
    body.append('description', report.description);
    if (report.photoName) body.append('photo', await openPhoto(report.photoName));
    return api.post('/faults', {
      body,
      headers: { 'Idempotency-Key': report.id, 'X-Org-Id': report.orgId },
      timeout: report.photoName ? UPLOAD_TIMEOUT : undefined,
    });
  }

  /** Adds `report`, or replaces the one with its id. `photoUri` is the source of a new photo. */
  async function saveReport(report, photoUri) {
    const previousPhotoName = getQueuedReport(report.id)?.photoName;
    const isPhotoChanged = report.photoName !== previousPhotoName;
    if (isPhotoChanged && report.photoName) {
      await photoStorage.savePhoto(report.photoName, photoUri);
    }
    await queue.putReport(report);
    if (isPhotoChanged && previousPhotoName) await photoStorage.deletePhoto(previousPhotoName);
  }

  async function discardReport(reportId) {
    const photoName = getQueuedReport(reportId)?.photoName;
    await queue.removeReport(reportId);
    if (photoName) await photoStorage.deletePhoto(photoName);
  }

  /** Resolves with `{outcome, refusalCode?}`; `outcome` is `sent`, `waiting` or `refused`. */
  async function sendReport(report) {
    try {
      await postReport(report);
    } catch (error) {
      if (!isRefusal(error)) return { outcome: 'waiting' };
      await queue.markRefused(report.id, error.code);
      return { outcome: 'refused', refusalCode: error.code };
    }
    await discardReport(report.id);
    return { outcome: 'sent' };
  }

  async function runWhileSending(reportId, operation) {
    queue.markSending(reportId);
    try {
      return await operation();
    } finally {
      queue.clearSending(reportId);
    }
  }

  return {
    discardReport,

    resendReport: (report) => runWhileSending(report.id, () => sendReport(report)),

    /** Stores the report before sending it, so that closing the app mid-request loses nothing. */
    submitReport: (report, { photoUri, isOnline }) =>
      runWhileSending(report.id, async () => {
        await saveReport(report, photoUri);
        return isOnline ? sendReport(report) : { outcome: 'waiting' };
      }),
  };
}
