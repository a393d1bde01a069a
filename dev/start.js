/** Starts the dev server, Metro for phones and the browser preview, and prints their addresses. */
const os = require('node:os');
const { concurrently } = require('concurrently');
const qrcode = require('qrcode-terminal');

const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

const lanHost = process.env.LAN_HOST ?? findLanAddress();
const metroUrl = `http://${lanHost}:${METRO_PORT}`;

console.log('Phone (development build):');
qrcode.generate(`exp+floorspot://expo-development-client/?url=${encodeURIComponent(metroUrl)}`, {
  small: true,
});
console.log(`Metro:           ${metroUrl}`);
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}\n`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', env: { API_PORT } },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://${lanHost}:${API_PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
    {
      name: 'preview',
      command: `expo start ./dev --web --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
