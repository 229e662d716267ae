import address from './address.json';
import camera from './camera.json';
import common from './common.json';
import find from './find.json';
import launch from './launch.json';
import map from './map.json';
import offline from './offline.json';
import paywall from './paywall.json';
import permissions from './permissions.json';
import saved from './saved.json';
import settings from './settings.json';
import welcome from './welcome.json';

export default {
  address,
  camera,
  common,
  find,
  launch,
  map,
  offline,
  paywall,
  permissions,
  saved,
  settings,
  welcome,
};
