import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { App } from '../App';
import { API_URL } from '../config';
import { createFakeCalendar } from './calendar.fake';
import { dateTimePicker } from './dateTimePicker.fake';
import { device } from './device.fake';
import { files } from './files.fake';
import { haptics } from './haptics.fake';
import { fakeImagePicker } from './imagePicker.fake';
import { createNetwork } from './network.fake';
import { fakePhotoStorage } from './photoStorage.fake';
import { createFakePushGateway } from './push.fake';
import { screenReader } from './screenReader.fake';
import { tokenStorage } from './tokenStorage.fake';

// The bottom sheet calls this method of React Native, which react-native-web has by its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// To reveal a focused element, a browser scrolls even a view that hides its overflow, which lifts an
// opening sheet off the bottom edge. A phone's views never scroll that way.
function undoHiddenScroll({ target }) {
  if (target instanceof Element && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTo(0, 0);
  }
}
document.addEventListener('scroll', undoHiddenScroll, { capture: true });

// End-to-end tests share one export of the preview and point it at a server of their own.
const apiUrl = localStorage.getItem('floorspot.dev.apiUrl') ?? API_URL;
const pushOptions = JSON.parse(localStorage.getItem('floorspot.dev.pushOptions'));

const services = {
  calendar: createFakeCalendar(),
  dateTimePicker,
  device,
  files,
  haptics,
  imagePicker: fakeImagePicker,
  network: createNetwork(apiUrl),
  photoStorage: fakePhotoStorage,
  pushGateway: createFakePushGateway({ log: console.info, ...pushOptions }),
  screenReader,
  tokenStorage,
};

// For the browser's console and for end-to-end tests, as in `floorspot.device.openedUrls`.
window.floorspot = services;

registerRootComponent(() => <App services={services} />);
