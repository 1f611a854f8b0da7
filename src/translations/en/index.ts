import auth from './auth.json';
import call from './call.json';
import claims from './claims.json';
import common from './common.json';
import console from './console.json';
import crashAlert from './crash-alert.json';
import detection from './detection.json';
import device from './device.json';
import errors from './errors.json';
import home from './home.json';
import incident from './incident.json';
import map from './map.json';
import medicalId from './medical-id.json';
import onboarding from './onboarding.json';
import plan from './plan.json';
import settings from './settings.json';
import trips from './trips.json';

export default {
  auth,
  call,
  claims,
  common,
  console,
  crashAlert,
  detection,
  device,
  errors,
  home,
  incident,
  map,
  medicalId,
  onboarding,
  plan,
  settings,
  trips,
};
