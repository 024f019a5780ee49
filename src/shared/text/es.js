import { account } from './es/account.js';
import { airports } from './es/airports.js';
import { cardPage } from './es/cardPage.js';
import { common } from './es/common.js';
import { COUNTRY_NAMES } from './es/countries.js';
import { paperwork } from './es/paperwork.js';
import { rides } from './es/rides.js';
import { server } from './es/server.js';
import { sharing } from './es/sharing.js';
import { sentencesOf } from './sentences.js';

export const es = sentencesOf({
  common,
  account,
  rides,
  airports,
  paperwork,
  sharing,
  cardPage,
  server,
  countries: COUNTRY_NAMES,
});
