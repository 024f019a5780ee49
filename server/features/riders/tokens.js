import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** @param {string} token */
export const hashToken = (token) => hash('sha256', token, 'base64url');
