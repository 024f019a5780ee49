/** @import { Question, Reservation } from '../../shared/rules/types.js' */
/** @import { Draft } from './QuestionDialog.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Reference } from '../../components/trip/Reference.js';
import { RideLine } from '../../components/trip/RideLine.js';
import { questionsApi } from '../../redux/api/questionsApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline } from '../../redux/selectors.js';
import { showMessage } from '../../shared/toast.js';
import { AskedQuestion } from './AskedQuestion.js';
import { QuestionDialog } from './QuestionDialog.js';

/** @type {Record<Question['kind'], Draft>} */
const BLANK = { LOST_ITEM: { id: '', text: '' }, CHARGE: { id: '', text: '' } };

/** @param {Reservation} ride */
const hasBoarded = ({ status, timeline }) => status === 'COMPLETED' || timeline.ON_BOARD !== undefined;

/**
 * What can be asked about a ride, and what has been.
 * @param {{ ride: Reservation }} props
 */
export function RideHelp({ ride }) {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const { data, isError, refetch } = questionsApi.useQuestionsQuery(ride.id, { refetchOnFocus: true });
  const [sent, setSent] = useState(/** @type {Question[]} */ ([]));
  const [asking, setAsking] = useState(/** @type {Question['kind'] | null} */ (null));
  // Kept here, so that closing the dialog loses nothing.
  const [drafts, setDrafts] = useState(BLANK);
  const listed = data?.questions ?? [];
  const questions = [...listed, ...sent.filter(({ id }) => !listed.some((other) => other.id === id))];

  /** @param {Question} question */
  function onSent(question) {
    setSent([...sent, question]);
    setDrafts({ ...drafts, [question.kind]: BLANK[question.kind] });
    setAsking(null);
    showMessage(t('help.sent'));
  }

  return (
    <>
      <RideLine ride={ride} />
      <Reference reference={ride.reference} />
      <View>
        {hasBoarded(ride) && (
          <Row
            icon="briefcase-outline"
            title={t('help.kinds.LOST_ITEM')}
            onPress={() => setAsking('LOST_ITEM')}
          />
        )}
        <Row icon="receipt-outline" title={t('help.kinds.CHARGE')} onPress={() => setAsking('CHARGE')} />
      </View>
      {questions.length > 0 && (
        <Section title={t('help.asked')}>
          {questions.reverse().map((question) => (
            <AskedQuestion key={question.id} question={question} timezone={ride.pickupTimezone} />
          ))}
        </Section>
      )}
      <Notice
        message={online && isError && t('help.notListed')}
        action={{ title: t('common.retry'), onPress: refetch }}
      />
      {asking && (
        <QuestionDialog
          ride={ride}
          kind={asking}
          draft={drafts[asking]}
          onChange={(draft) => setDrafts({ ...drafts, [asking]: draft })}
          onSent={onSent}
          onClose={() => setAsking(null)}
        />
      )}
      <DiscardGuard when={!asking && Object.values(drafts).some(({ text }) => text.trim() !== '')} />
    </>
  );
}
