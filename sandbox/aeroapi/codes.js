// Airlines and airports each have an IATA and an ICAO code. The stand-in keeps IATA's, and takes either.

/** @type {Record<string, [icao: string, name: string] | undefined>} */
const AIRLINES = {
  AA: ['AAL', 'American Airlines'],
  AF: ['AFR', 'Air France'],
  BA: ['BAW', 'British Airways'],
  DL: ['DAL', 'Delta'],
  EK: ['UAE', 'Emirates'],
  IB: ['IBE', 'Iberia'],
  JL: ['JAL', 'Japan Airlines'],
  LH: ['DLH', 'Lufthansa'],
  NH: ['ANA', 'All Nippon Airways'],
  UA: ['UAL', 'United'],
  VS: ['VIR', 'Virgin Atlantic'],
};

/** @type {Record<string, [icao: string, name: string, city: string, timezone: string] | undefined>} */
const AIRPORTS = {
  BOS: ['KBOS', 'Boston Logan Intl', 'Boston', 'America/New_York'],
  BUR: ['KBUR', 'Hollywood Burbank', 'Burbank', 'America/Los_Angeles'],
  CDG: ['LFPG', 'Charles de Gaulle', 'Paris', 'Europe/Paris'],
  DXB: ['OMDB', 'Dubai Intl', 'Dubai', 'Asia/Dubai'],
  EWR: ['KEWR', 'Newark Liberty Intl', 'Newark', 'America/New_York'],
  FRA: ['EDDF', 'Frankfurt Intl', 'Frankfurt am Main', 'Europe/Berlin'],
  HND: ['RJTT', 'Tokyo Haneda', 'Tokyo', 'Asia/Tokyo'],
  JFK: ['KJFK', 'John F Kennedy Intl', 'New York', 'America/New_York'],
  LAX: ['KLAX', 'Los Angeles Intl', 'Los Angeles', 'America/Los_Angeles'],
  LCY: ['EGLC', 'London City', 'London', 'Europe/London'],
  LGA: ['KLGA', 'LaGuardia', 'New York', 'America/New_York'],
  LGB: ['KLGB', 'Long Beach', 'Long Beach', 'America/Los_Angeles'],
  LGW: ['EGKK', 'London Gatwick', 'London', 'Europe/London'],
  LHR: ['EGLL', 'London Heathrow', 'London', 'Europe/London'],
  LTN: ['EGGW', 'London Luton', 'London', 'Europe/London'],
  MAD: ['LEMD', 'Madrid Barajas', 'Madrid', 'Europe/Madrid'],
  MAN: ['EGCC', 'Manchester', 'Manchester', 'Europe/London'],
  MDW: ['KMDW', 'Chicago Midway Intl', 'Chicago', 'America/Chicago'],
  NRT: ['RJAA', 'Narita Intl', 'Tokyo', 'Asia/Tokyo'],
  ORD: ['KORD', "Chicago O'Hare Intl", 'Chicago', 'America/Chicago'],
  STN: ['EGSS', 'London Stansted', 'London', 'Europe/London'],
};

/** An airline's code and a number, without its leading zeros. */
export const DESIGNATOR = /^([A-Z]{3}|[A-Z\d]{2})0*(\d{1,4}[A-Z]?)$/;

/** @param {string} code */
export const iataAirline = (code) =>
  Object.keys(AIRLINES).find((iata) => AIRLINES[iata]?.[0] === code) ?? code;

/** @param {string} code */
export const iataAirport = (code) =>
  Object.keys(AIRPORTS).find((iata) => AIRPORTS[iata]?.[0] === code) ?? code;

/**
 * A flight's number in each of its spellings. `ident` is ICAO's where the airline has one.
 * @param {string} designator
 */
export function spellingsOf(designator) {
  const [, code = designator, number = ''] = DESIGNATOR.exec(designator.toUpperCase()) ?? [];
  const airline = iataAirline(code);
  const airlineIcao = AIRLINES[airline]?.[0] ?? null;
  const [iata, icao] = [airline + number, airlineIcao && airlineIcao + number];
  return { ident: icao ?? iata, iata, icao, airline, airlineIcao, number };
}

/** @param {string} code */
export function operatorOf(code) {
  const iata = iataAirline(code.toUpperCase());
  const [icao, name] = AIRLINES[iata] ?? [];
  return icao ? { icao, iata, name, shortname: name } : null;
}

/** @param {string} iata */
export function airportOf(iata) {
  const [icao = null, name = null, city = null, timezone = null] = AIRPORTS[iata] ?? [];
  return { code: icao ?? iata, code_icao: icao, code_iata: iata, timezone, name, city };
}

/** @param {string} iata */
export const zoneOf = (iata) => airportOf(iata).timezone ?? 'UTC';
