import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** @param {string} number In E.164. */
export const formatPhone = (number) => parsePhoneNumberFromString(number)?.formatInternational() ?? number;
