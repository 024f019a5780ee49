/** @import { ListenerMiddlewareInstance, Store } from '@reduxjs/toolkit' */
/** @import { State } from './store.js' */
import { declareLanguage } from '../shared/device/pageLanguage';
import { phoneTag, rereadPhoneTag } from '../shared/device/phoneLocale.js';
import { languageOf } from '../shared/rules/languages.js';
import { i18n } from '../shared/text/i18n.js';
import { baseApi } from './api/baseApi.js';

/**
 * Keeps the app in the language that the rider chose, or else the phone's. It is done beside the store,
 * so that no screen is ever drawn in another first.
 * @param {Store<State>} store
 * @param {ListenerMiddlewareInstance} listeners
 */
export function followLanguage(store, listeners) {
  let applied = '';
  function apply() {
    const { owner } = store.getState().saved;
    const language = languageOf(owner?.hasChosenLanguage ? owner.language : null, phoneTag());
    const wanted = `${language} ${phoneTag()}`;
    if (wanted === applied) return;
    applied = wanted;
    i18n.changeLanguage(language);
    declareLanguage(language);
  }
  function readPhoneAndApply() {
    rereadPhoneTag();
    apply();
  }
  readPhoneAndApply();
  store.subscribe(apply);
  listeners.startListening({ actionCreator: baseApi.internalActions.onFocus, effect: readPhoneAndApply });
}
