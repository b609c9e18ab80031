import { useState } from 'react';
import { addProfileTerms } from '@application/profile/profile-actions';
import { MAX_INGREDIENT_TEXT_LENGTH, MAX_PROFILE_TERM_COUNT } from '@domain/limits';
import { validateName } from '@domain/pantry/validate-item';
import { listProfileTerms } from '@domain/profile/build-profile';
import type { TermKind } from '@domain/profile/profile-record';
import { resolveProfileTerms, type UnresolvedTerm } from '@domain/profile/resolve-profile-terms';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { pantryText } from '@presentation/i18n/pantry-text';
import { profileText } from '@presentation/i18n/profile-text';
import { useRecords, useSession } from '@presentation/session/session-context';

export interface TermInput {
  kind: TermKind;
  savedTerms: string[];
  text: string;
  error: string | null;
  /** The first typed term that the catalog does not know, once the text has been submitted. */
  unresolvedTerm: UnresolvedTerm | undefined;
  changeText: (text: string) => void;
  /** Saves the known terms of `text`. Returns false if any text remains for the user to decide on. */
  submitText: (text: string) => boolean;
  replaceUnresolvedTerm: (replacement: string) => void;
  keepUnresolvedTerm: () => void;
}

/** The state of the field that adds allergies, dislikes or preferred items. */
export function useTermInput(kind: TermKind): TermInput {
  const session = useSession();
  const savedTerms = listProfileTerms(useRecords('profile'), kind);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [unresolvedTerms, setUnresolvedTerms] = useState<UnresolvedTerm[]>([]);
  const [unresolvedTerm, ...laterTerms] = unresolvedTerms;

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
    setUnresolvedTerms([]);
  }

  function getSaveError(terms: readonly string[]): string | null {
    if (new Set([...savedTerms, ...terms]).size > MAX_PROFILE_TERM_COUNT) return profileText.tooManyTerms;
    const nameError = terms.map(validateName).find((termError) => termError !== null);
    return nameError ? pantryText.inputErrors[nameError] : null;
  }

  function saveTerms(terms: readonly string[], remainingTerms: UnresolvedTerm[]): boolean {
    const saveError = terms.length > 0 ? getSaveError(terms) : null;
    setError(saveError);
    if (saveError !== null) return false;

    addProfileTerms(session, kind, terms).catch(showErrorNotice);
    setText(remainingTerms.map(({ term }) => term).join(', '));
    setUnresolvedTerms(remainingTerms);
    return remainingTerms.length === 0;
  }

  function submitText(submittedText: string): boolean {
    if (submittedText.length > MAX_INGREDIENT_TEXT_LENGTH) {
      setError(pantryText.inputErrors.too_long);
      return false;
    }
    const resolution = resolveProfileTerms(submittedText, kind);
    return saveTerms(resolution.terms, resolution.unresolvedTerms);
  }

  return {
    kind,
    savedTerms,
    text,
    error,
    unresolvedTerm,
    changeText,
    submitText,
    replaceUnresolvedTerm: (replacement) => submitText([replacement, ...laterTerms.map(({ term }) => term)].join(', ')),
    keepUnresolvedTerm: () => saveTerms(unresolvedTerm ? [unresolvedTerm.term] : [], laterTerms),
  };
}
