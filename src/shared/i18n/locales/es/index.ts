import address from './address.json';
import auth from './auth.json';
import common from './common.json';
import dispatch from './dispatch.json';
import errors from './errors.json';
import family from './family.json';
import history from './history.json';
import passenger from './passenger.json';
import route from './route.json';
import settings from './settings.json';
import trip from './trip.json';
import user from './user.json';
import verification from './verification.json';

export const es = {
  address,
  auth,
  common,
  dispatch,
  errors,
  family,
  history,
  passenger,
  route,
  settings,
  trip,
  user,
  verification,
};
