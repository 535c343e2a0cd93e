import {
  buildLetterDraft,
  MAX_LETTERS_PER_HOUR,
} from '@townbell/common/letters.js';
import { letterFormSchema } from '@townbell/common/schemas/letters.js';
import { useEffect } from 'react';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useLetterDraft } from '../../store/letterDrafts';
import { useSendLetters } from '../../store/letters';
import { useUser } from '../../store/session';
import { findUnavailableReason } from './recipients';

const DRAFT_FIELDS = ['officialIds', 'subject', 'body'];

/** The letter's form, prefilled from the action and saved as a draft on every edit. */
export function useLetterForm({
  action,
  method,
  visibility,
  officialId,
  targets,
  onSent,
}) {
  const user = useUser();
  const sendLetters = useSendLetters(action.id);
  const { loadDraft, updateDraft, deleteDraft } = useLetterDraft(
    action.id,
    method,
  );
  const candidates = targets.filter(
    official => !findUnavailableReason(action, method, official),
  );
  const original = buildLetterDraft(action, { user, official: targets[0] });
  const draft = loadDraft();
  const defaultIds = candidates
    .slice(0, MAX_LETTERS_PER_HOUR)
    .map(({ id }) => id);

  const form = useSchemaForm({
    schema: letterFormSchema,
    defaultValues: {
      method,
      visibility,
      ...original,
      ...draft,
      officialIds: officialId
        ? [officialId]
        : (draft?.officialIds ?? defaultIds),
    },
    onSubmit: submitLetter,
  });
  const { watch, setValue } = form;
  const values = watch();
  // A draft can name officials who have since become unavailable.
  const recipients = candidates.filter(({ id }) =>
    values.officialIds.includes(id),
  );

  useEffect(() => {
    const subscription = watch((changedValues, { name }) => {
      if (DRAFT_FIELDS.includes(name)) {
        updateDraft({ [name]: changedValues[name] });
      }
    });
    return subscription.unsubscribe;
  }, [watch, updateDraft]);

  async function submitLetter(input) {
    const letters = await sendLetters({
      ...input,
      officialIds: recipients.map(({ id }) => id),
    });
    if (recipients.length === candidates.length) {
      deleteDraft();
    } else {
      // The text is kept for the officials who are left.
      updateDraft({ officialIds: undefined });
    }
    onSent(letters, input.visibility);
  }

  function restoreOriginal() {
    setValue('subject', original.subject, { shouldValidate: true });
    setValue('body', original.body, { shouldValidate: true });
  }

  return {
    form,
    values,
    recipients,
    hasCandidates: candidates.length > 0,
    isEdited:
      values.body !== original.body || values.subject !== original.subject,
    restoreOriginal,
  };
}
