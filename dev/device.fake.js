import { version } from '../package.json';

const openedUrls = [];

export const device = {
  platform: 'ios',
  appVersion: version,
  languageCodes: navigator.languages.map((tag) => tag.split('-')[0]),
  openedUrls,
  createId: () => crypto.randomUUID(),
  async openUrl(url) {
    openedUrls.push(url);
    console.info(`[device] open ${url}`);
  },
  openSettings: async () => console.info('[device] open settings'),
  hideSplashScreen() {},
};
