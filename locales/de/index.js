import admin from './admin.json';
import auth from './auth.json';
import bookings from './bookings.json';
import common from './common.json';
import errors from './errors.json';
import faults from './faults.json';
import map from './map.json';
import members from './members.json';
import notifications from './notifications.json';
import people from './people.json';
import resources from './resources.json';
import settings from './settings.json';
import time from './time.json';

export const de = {
  admin,
  auth,
  bookings,
  common,
  errors,
  faults,
  map,
  members,
  notifications,
  people,
  resources,
  settings,
  time,
};
