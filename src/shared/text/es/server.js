export { server } from '../en/server.js';
