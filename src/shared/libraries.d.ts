import type { en } from './text/en.js';
import type { Routes } from './types.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
