import { registerRootComponent } from 'expo';
import { App } from './App';
import { API_URL } from './config';
import { calendar } from './services/calendar';
import { dateTimePicker } from './services/dateTimePicker';
import { createDevice } from './services/device';
import { files } from './services/files';
import { haptics } from './services/haptics';
import { imagePicker } from './services/imagePicker';
import { createNetwork } from './services/network';
import { photoStorage } from './services/photoStorage';
import { createPushGateway } from './services/pushGateway';
import { screenReader } from './services/screenReader';
import { tokenStorage } from './services/tokenStorage';

const services = {
  calendar,
  dateTimePicker,
  device: createDevice(),
  files,
  haptics,
  imagePicker,
  network: createNetwork(API_URL),
  photoStorage,
  pushGateway: createPushGateway(),
  screenReader,
  tokenStorage,
};

registerRootComponent(() => <App services={services} />);
