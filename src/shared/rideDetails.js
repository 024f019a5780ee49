import { number, object } from 'yup';
import { noteField } from './rules/inputs.js';

export const rideDetailsSchema = object({
  passengers: number().required(),
  bags: number().required(),
  note: noteField.defined(),
});
