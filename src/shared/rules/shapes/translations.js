import Type from 'typebox';
import { LANGUAGES } from '../languages.js';
import { fieldsNamed, shape, text } from './parts.js';

const OTHER_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/**
 * The `translations` of a shape whose named fields may be in the operator's words.
 * @template {string} const Name
 * @param {Name[]} names
 */
export const translationsOf = (...names) =>
  Type.Optional(
    shape(fieldsNamed(OTHER_LANGUAGES, Type.Optional(shape(fieldsNamed(names, Type.Optional(text))))), {
      description:
        "By language, the fields that the operator words otherwise in it. This object's own are English.",
    }),
  );
