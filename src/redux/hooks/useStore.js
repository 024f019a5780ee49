/** @import { UseDispatch, UseSelector } from 'react-redux' */
/** @import { AppStore, State } from '../store.js' */
import { useDispatch, useSelector } from 'react-redux';

export const useAppDispatch = /** @type {UseDispatch<AppStore['dispatch']>} */ (useDispatch);

export const useAppSelector = /** @type {UseSelector<State>} */ (useSelector);
