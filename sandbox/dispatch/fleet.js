import { seededRandom } from '../random.js';
import { drawPortrait } from './portrait.js';

/** @import { RideDetails } from './rides.js' */

const CHAUFFEURS = [
  { name: 'Marcus', photo: drawPortrait({ skin: '#7A5238', hair: '#16120F', style: 'cropped' }) },
  { name: 'Elena', photo: drawPortrait({ skin: '#E0B596', hair: '#3B2619', style: 'bob' }) },
  { name: 'Kenji', photo: drawPortrait({ skin: '#DDB48C', hair: '#141416', style: 'parted' }) },
  { name: 'Amara', photo: drawPortrait({ skin: '#8D5F40', hair: '#17110E', style: 'bob' }) },
  { name: 'Thomas', photo: drawPortrait({ skin: '#E6BFA3', hair: '#A9A6A0', style: 'parted' }) },
  { name: 'Rafael', photo: drawPortrait({ skin: '#C08F68', hair: '#231812', style: 'cropped' }) },
];

/** @type {Record<string, [make: string, model: string][]>} */
const CARS = {
  SEDAN: [
    ['Mercedes-Benz', 'S-Class'],
    ['BMW', '7 Series'],
    ['Audi', 'A8'],
  ],
  SUV: [
    ['Cadillac', 'Escalade'],
    ['Lincoln', 'Navigator'],
  ],
  VAN: [['Mercedes-Benz', 'Sprinter']],
  STRETCH: [['Lincoln', 'Continental Limousine']],
};

const COLORS = ['Black', 'Graphite', 'Midnight blue'];

/** @type {Record<string, string>} Each # is a digit. */
const PLATES = { 'new-york': 'T######C', london: 'LC7# PCB', tokyo: '品川 300 あ ##-##' };
const OTHER_PLATE = '#PCB###';

/** @type {Record<string, string>} From the ranges kept for fiction. Japan has none, so Tokyo borrows New York's. */
const RELAY_NUMBERS = {
  'new-york': '+12125550142',
  'los-angeles': '+12135550142',
  chicago: '+13125550142',
  london: '+442079460142',
};

/** @param {RideDetails | null | undefined} ride */
export const relayFor = (ride) => ({
  phone: RELAY_NUMBERS[ride?.market ?? ''] ?? RELAY_NUMBERS['new-york'],
  messages: true,
});

/**
 * A chauffeur and a car of the ride's class; always the same for the same seed.
 * @param {RideDetails | null | undefined} ride
 * @param {string} seed
 */
export function assignmentFor(ride, seed) {
  const random = seededRandom(seed);
  /** @type {<T>(choices: T[]) => T} */
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const chauffeur = pick(CHAUFFEURS);
  const [vehicleMake, vehicleModel] = pick(CARS[ride?.classCode ?? ''] ?? CARS.SEDAN);
  return {
    chauffeurFirstName: chauffeur.name,
    chauffeurPhotoUrl: chauffeur.photo,
    vehicleMake,
    vehicleModel,
    vehicleColor: pick(COLORS),
    plate: (PLATES[ride?.market ?? ''] ?? OTHER_PLATE).replace(/#/g, () => pick([...'123456789'])),
  };
}
