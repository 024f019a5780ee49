import { matching } from '../../platform/http/fields.js';

export const nonceInput = matching(/^[\w.-]{1,200}$/);
export const deviceDataInput = matching(/^[ -~]{1,2000}$/);
