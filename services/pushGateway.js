import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { createPersistedStore } from '../stores/createPersistedStore';
import { DAY } from '../utils/time';

/**
 * @typedef {{id: string, body: string, payload: object}} PushMessage
 * @typedef {PushMessage & {showAt: number}} ScheduledMessage `showAt` is on the phone's clock.
 */

const CHANNEL_ID = 'default';
const SHOW_TIME_RETENTION = 30 * DAY;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** `showTimes` maps a message id to the time at which it was shown or is scheduled. */
const pushStore = createPersistedStore(
  () => ({ installationId: null, hasAsked: false, showTimes: {} }),
  { name: 'floorspot.push', version: 1 },
);

async function getPendingIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

/** Android can fire an alarm late, so a past time counts only if the id is no longer pending. */
function getShownTimes(pendingIds) {
  const now = Date.now();
  const entries = Object.entries(pushStore.getState().showTimes).filter(
    ([id, time]) => time <= now && time > now - SHOW_TIME_RETENTION && !pendingIds.includes(id),
  );
  return Object.fromEntries(entries);
}

/** On Android every request pauses the app, which closes its socket, even if nothing is asked. */
async function requestMissingPermission() {
  const permission = await Notifications.getPermissionsAsync();
  return permission.granted ? permission : Notifications.requestPermissionsAsync();
}

function postNotification({ id, body, payload }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { body, data: payload, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

async function showMessage(message) {
  if (message.id in getShownTimes(await getPendingIds())) return;
  pushStore.setState(({ showTimes }) => ({
    showTimes: { ...showTimes, [message.id]: Date.now() },
  }));
  await Notifications.cancelScheduledNotificationAsync(message.id);
  await postNotification(message);
}

async function replaceScheduledMessages(messages) {
  const pendingIds = await getPendingIds();
  const shownTimes = getShownTimes(pendingIds);
  const waitingMessages = messages.filter(
    ({ id, showAt }) => showAt > Date.now() && !(id in shownTimes),
  );
  const waitingTimes = Object.fromEntries(waitingMessages.map(({ id, showAt }) => [id, showAt]));
  pushStore.setState({ showTimes: { ...shownTimes, ...waitingTimes } });

  const cancelledIds = pendingIds.filter((id) => !(id in waitingTimes));
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  await Promise.all([
    ...cancelledIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)),
    // A notification replaces the pending one with the same identifier.
    ...waitingMessages.map((message) => postNotification(message, { type, date: message.showAt })),
  ]);
}

async function clearMessages() {
  pushStore.setState({ showTimes: {} });
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Shows notifications with the phone's own scheduler; no push vendor is involved. */
export function createPushGateway() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  let lastOperation = Promise.resolve();

  /** Runs operations one at a time, because each reads the scheduler and then changes it. */
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain && !pushStore.getState().hasAsked ? 'undetermined' : 'denied';
    },

    /** Asks for permission if needed. Resolves with the installation id, or null after a refusal. */
    async register(channelName) {
      // Android shows its permission question only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await requestMissingPermission();
      const installationId = pushStore.getState().installationId ?? randomUUID();
      pushStore.setState({ installationId, hasAsked: true });
      return granted ? installationId : null;
    },

    /** Calls `handler(payload)` for each tap, including the one that started the app. */
    onTap(handler) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    /** Shows a `PushMessage` now, unless one with its id has been shown. */
    show: (message) => enqueueOperation(() => showMessage(message)),

    /** Makes `messages`, each a `ScheduledMessage`, the only ones that are waiting. */
    replaceScheduled: (messages) => enqueueOperation(() => replaceScheduledMessages(messages)),

    /** Removes all waiting and shown notifications. */
    clear: () => enqueueOperation(clearMessages),
  };
}
