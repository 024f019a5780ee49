import { account } from './en/account.js';
import { airports } from './en/airports.js';
import { cardPage } from './en/cardPage.js';
import { common } from './en/common.js';
import { COUNTRY_NAMES } from './en/countries.js';
import { paperwork } from './en/paperwork.js';
import { rides } from './en/rides.js';
import { server } from './en/server.js';
import { sharing } from './en/sharing.js';
import { sentencesOf } from './sentences.js';

export const en = sentencesOf({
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
