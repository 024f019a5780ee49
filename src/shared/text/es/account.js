export { account } from '../en/account.js';
