import { account } from './ja/account.js';
import { airports } from './ja/airports.js';
import { cardPage } from './ja/cardPage.js';
import { common } from './ja/common.js';
import { COUNTRY_NAMES } from './ja/countries.js';
import { paperwork } from './ja/paperwork.js';
import { rides } from './ja/rides.js';
import { server } from './ja/server.js';
import { sharing } from './ja/sharing.js';
import { sentencesOf } from './sentences.js';

export const ja = sentencesOf({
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
