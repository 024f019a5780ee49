import { account } from './es/account.js';
import { airports } from './es/airports.js';
import { booking } from './es/booking.js';
import { cardPage } from './es/cardPage.js';
import { cards } from './es/cards.js';
import { common } from './es/common.js';
import { COUNTRY_NAMES } from './es/countries.js';
import { notices } from './es/notices.js';
import { pages } from './es/pages.js';
import { paperwork } from './es/paperwork.js';
import { rides } from './es/rides.js';
import { server } from './es/server.js';
import { settings } from './es/settings.js';
import { sharing } from './es/sharing.js';
import { sentencesOf } from './sentences.js';

export const es = sentencesOf({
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
