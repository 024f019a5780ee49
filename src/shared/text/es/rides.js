export { rides } from '../en/rides.js';
