import { v4 as uuid } from 'uuid';

/** For something that may be sent twice, so that the API knows it for one. Hermes has no `crypto`, and the id is no secret. */
export const newId = () => uuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
