import { account } from './ja/account.js';
import { airports } from './ja/airports.js';
import { booking } from './ja/booking.js';
import { cardPage } from './ja/cardPage.js';
import { cards } from './ja/cards.js';
import { common } from './ja/common.js';
import { COUNTRY_NAMES } from './ja/countries.js';
import { notices } from './ja/notices.js';
import { pages } from './ja/pages.js';
import { paperwork } from './ja/paperwork.js';
import { rides } from './ja/rides.js';
import { server } from './ja/server.js';
import { settings } from './ja/settings.js';
import { sharing } from './ja/sharing.js';
import { sentencesOf } from './sentences.js';

export const ja = sentencesOf({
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
