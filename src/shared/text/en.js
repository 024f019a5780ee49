import { account } from './en/account.js';
import { airports } from './en/airports.js';
import { booking } from './en/booking.js';
import { cardPage } from './en/cardPage.js';
import { cards } from './en/cards.js';
import { common } from './en/common.js';
import { COUNTRY_NAMES } from './en/countries.js';
import { notices } from './en/notices.js';
import { pages } from './en/pages.js';
import { paperwork } from './en/paperwork.js';
import { rides } from './en/rides.js';
import { server } from './en/server.js';
import { settings } from './en/settings.js';
import { sharing } from './en/sharing.js';
import { sentencesOf } from './sentences.js';

export const en = sentencesOf({
  common,
  account,
  settings,
  booking,
  rides,
  cards,
  notices,
  pages,
  airports,
  paperwork,
  sharing,
  cardPage,
  server,
  countries: COUNTRY_NAMES,
});
