import { useEffect } from 'react';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { accountApi } from '../api/accountApi.js';
import { report } from '../report.js';
import { selectOnline } from '../selectors.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/** Gives the API the phone's language and region when it has others, so that emails and pushes match the screens. */
export function useLocaleReport() {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const phoneLocale = useLocale().tag;
  const known = useAppSelector(({ saved }) => saved.owner?.phoneLocale);
  useEffect(() => {
    if (!online || known === phoneLocale) return;
    return report(() =>
      dispatch(accountApi.endpoints.reportLocale.initiate({ phoneLocale }, { track: false })),
    );
  }, [dispatch, online, known, phoneLocale]);
}
