import activity from './activity.json';
import alerts from './alerts.json';
import auctions from './auctions.json';
import auth from './auth.json';
import books from './books.json';
import branches from './branches.json';
import cash from './cash.json';
import common from './common.json';
import customers from './customers.json';
import devices from './devices.json';
import events from './events.json';
import home from './home.json';
import ledger from './ledger.json';
import loans from './loans.json';
import moving from './moving.json';
import navigation from './navigation.json';
import paper from './paper.json';
import payments from './payments.json';
import photos from './photos.json';
import pledge from './pledge.json';
import problems from './problems.json';
import reports from './reports.json';
import schemes from './schemes.json';
import search from './search.json';
import session from './session.json';
import settings from './settings.json';
import staff from './staff.json';
import sync from './sync.json';

export const hi = {
  activity,
  alerts,
  auctions,
  auth,
  books,
  branches,
  cash,
  common,
  customers,
  devices,
  events,
  home,
  ledger,
  loans,
  moving,
  navigation,
  paper,
  payments,
  photos,
  pledge,
  problems,
  reports,
  schemes,
  search,
  session,
  settings,
  staff,
  sync,
};
