/** @type {(language: string) => void} A phone has no page: there, each text names its own language. */
export const declareLanguage = () => {};
