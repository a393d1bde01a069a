/**
 * Logs notifications instead of showing them. In the preview's console,
 * `floorspot.pushGateway.tap()` taps the latest one.
 *
 * `answer` is the reply to the permission question; `launchPayload` is a tap that started the app.
 */
export function createFakePushGateway({
  permission = 'undetermined',
  answer = 'granted',
  launchPayload = null,
  log = () => {},
} = {}) {
  let tapHandler = null;
  let waitingPayload = launchPayload;

  const gateway = {
    permission,
    shown: [],
    scheduled: [],

    getPermission: async () => gateway.permission,

    async register() {
      if (gateway.permission === 'undetermined') gateway.permission = answer;
      return gateway.permission === 'granted' ? 'fake-installation' : null;
    },

    onTap(handler) {
      tapHandler = handler;
      if (waitingPayload) handler(waitingPayload);
      waitingPayload = null;
      return () => {
        tapHandler = null;
      };
    },

    async show(message) {
      if (gateway.shown.some(({ id }) => id === message.id)) return;
      gateway.shown.push(message);
      log(`[push] ${message.body}`);
    },

    async replaceScheduled(messages) {
      gateway.scheduled.splice(0, Infinity, ...messages);
    },

    async clear() {
      gateway.shown.length = 0;
      gateway.scheduled.length = 0;
    },

    tap: (payload = gateway.shown.at(-1).payload) => tapHandler(payload),
  };
  return gateway;
}
