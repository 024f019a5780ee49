export { cardPage } from '../en/cardPage.js';
