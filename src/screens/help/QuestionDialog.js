/** @import { Question, Reservation } from '../../shared/rules/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { FormField } from '../../components/FormField.js';
import { Text } from '../../components/Text.js';
import { askQuestion } from '../../redux/actions/questions.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { newId } from '../../shared/newId.js';
import { characterCount, questionField } from '../../shared/rules/inputs.js';
import { LIMITS, MINUTE } from '../../shared/rules/limits.js';
import { canMessage } from '../../shared/rules/relay.js';

/** @typedef {Pick<Question, 'id' | 'text'>} Draft Its id changes with its text, so the same words sent twice are one question. */

const schema = object({ text: questionField });

/**
 * @param {object} props
 * @param {Reservation} props.ride
 * @param {Question['kind']} props.kind
 * @param {Draft} props.draft
 * @param {(draft: Draft) => void} props.onChange
 * @param {(question: Question) => void} props.onSent
 * @param {() => void} props.onClose
 */
export function QuestionDialog({ ride, kind, draft, onChange, onSent, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = useAction();
  const email = useAppSelector(({ saved }) => saved.owner?.email ?? '');
  const chauffeurCanLook = canMessage(ride, useNow(MINUTE)) && kind === 'LOST_ITEM';
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { text: draft.text },
  });
  const { isSubmitted } = formState;
  const submit = handleSubmit(({ text }) =>
    action.run(askQuestion({ rideId: ride.id, id: draft.id, kind, text }), { onDone: onSent }),
  );

  /** @param {string} text */
  function type(text) {
    setValue('text', text, { shouldValidate: isSubmitted });
    onChange({ id: newId(), text });
  }

  function openThread() {
    onClose();
    navigation.navigate('Messages', { id: ride.id });
  }

  return (
    <Dialog title={t(`help.kinds.${kind}`)} action={action} onClose={onClose}>
      {chauffeurCanLook && <Button kind="quiet" title={t('help.messageChauffeur')} onPress={openThread} />}
      <FormField
        control={control}
        name="text"
        label={t(`help.fields.${kind}`)}
        counter={t('trip.noteCount', { used: characterCount(draft.text), most: LIMITS.questionLength })}
        multiline
        autoFocus={!chauffeurCanLook}
        onChangeText={type}
      />
      <Text variant="small" tone="muted">
        {t('help.answeredAt', { email })}
      </Text>
      <Submit title={t('help.send')} notice={!action.online && t('help.offline')} onPress={submit} />
      <DiscardGuard when={draft.text.trim() !== ''} />
    </Dialog>
  );
}
