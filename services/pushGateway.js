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

/** `showTimes` maps a message id to the time at which the phone showed it or will show it. */
const pushStore = createPersistedStore(
  () => ({ installationId: null, hasAsked: false, showTimes: {} }),
  { name: 'floorspot.push', version: 1 },
);

function wasShown(id) {
  return pushStore.getState().showTimes[id] <= Date.now();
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

/** Shows notifications with the phone's own scheduler; no push vendor is involved. */
export function createPushGateway() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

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
    async show(message) {
      if (wasShown(message.id)) return;
      pushStore.setState(({ showTimes }) => ({
        showTimes: { ...showTimes, [message.id]: Date.now() },
      }));
      await Notifications.cancelScheduledNotificationAsync(message.id);
      await postNotification(message);
    },

    /** Makes `messages`, each a `ScheduledMessage`, the only ones that are waiting. */
    async replaceScheduled(messages) {
      const now = Date.now();
      const entries = Object.entries(pushStore.getState().showTimes);
      const waitingMessages = messages.filter(({ id, showAt }) => showAt > now && !wasShown(id));
      const showTimes = Object.fromEntries([
        ...entries.filter(([, time]) => time <= now && time > now - SHOW_TIME_RETENTION),
        ...waitingMessages.map(({ id, showAt }) => [id, showAt]),
      ]);
      pushStore.setState({ showTimes });

      const cancelledEntries = entries.filter(([id, time]) => time > now && !(id in showTimes));
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await Promise.all([
        ...cancelledEntries.map(([id]) => Notifications.cancelScheduledNotificationAsync(id)),
        // A notification replaces the waiting one with the same identifier.
        ...waitingMessages.map((message) =>
          postNotification(message, { type, date: message.showAt }),
        ),
      ]);
    },

    /** Removes all waiting and shown notifications. */
    async clear() {
      pushStore.setState({ showTimes: {} });
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
