import { useEffect, useRef } from 'react';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { AFRESH } from '../../redux/api/baseApi.js';
import { paperworkApi } from '../../redux/api/paperworkApi.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline } from '../../redux/selectors.js';
import { shareCsv } from '../../shared/device/shareCsv';
import { sharePdf } from '../../shared/device/sharePdf';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { statementHtml } from '../../shared/receipt/statementHtml.js';
import { useFileSharing } from '../common/useFileSharing.js';

const { statement, statementCsv } = paperworkApi.endpoints;

/**
 * Each file is made from what the API says at the tap, however long the screen has been open.
 * @param {{ month: string }} props
 */
export function ShareStatement({ month }) {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const { making, failure, share } = useFileSharing();
  const names = { title: t('statements.one'), fileName: t('statements.fileName', { month }) };

  // A slow reply must not open the share sheet over whatever the rider has gone on to.
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function asPdf() {
    const latest = await dispatch(statement.initiate(month, AFRESH)).unwrap();
    if (isShown.current) await sharePdf({ html: statementHtml(locale, latest), ...names });
  }

  async function asCsv() {
    const csv = await dispatch(statementCsv.initiate(month, { track: false })).unwrap();
    if (isShown.current) await shareCsv({ csv, ...names });
  }

  const disabled = !online || making !== null;
  return (
    <>
      <Notice message={failure} />
      <Button
        kind="quiet"
        title={t('statements.shareCsv')}
        disabled={disabled}
        busy={making === 'csv'}
        onPress={() => share('csv', asCsv)}
      />
      <Button
        title={t('receipt.share')}
        disabled={disabled}
        busy={making === 'pdf'}
        onPress={() => share('pdf', asPdf)}
      />
    </>
  );
}
