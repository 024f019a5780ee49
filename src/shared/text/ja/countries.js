export { COUNTRY_NAMES } from '../en/countries.js';
