import type { ReactElement } from 'react';
import { addProfileTerms, removeProfileTerm } from '@application/profile/profile-actions';
import { ALLERGENS, isAllergen } from '@domain/profile/profile';
import type { UnresolvedTerm } from '@domain/profile/resolve-profile-terms';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { AddField } from '@presentation/base/widgets/add-field';
import { Banner } from '@presentation/base/widgets/banner';
import { Chip } from '@presentation/base/widgets/chip';
import { ChipWrap } from '@presentation/base/widgets/chip-groups';
import { FoodSuggestions } from '@presentation/base/widgets/food-suggestions';
import { Column } from '@presentation/base/widgets/layout';
import { commonText } from '@presentation/i18n/common-text';
import { capitalizeText } from '@presentation/i18n/format-text';
import { formatTerm, profileText } from '@presentation/i18n/profile-text';
import { useSession } from '@presentation/session/session-context';
import type { TermInput } from './use-term-input';

function TermChips({ input: { kind, savedTerms } }: { input: TermInput }): ReactElement {
  const session = useSession();
  const fixedTerms = kind === 'allergy' ? ALLERGENS : [];
  const typedTerms = savedTerms.filter((term) => kind !== 'allergy' || !isAllergen(term));

  function toggleTerm(term: string): void {
    const write = savedTerms.includes(term)
      ? removeProfileTerm(session, kind, term)
      : addProfileTerms(session, kind, [term]);
    write.catch(showErrorNotice);
  }

  return (
    <ChipWrap>
      {fixedTerms.map((term) => (
        <Chip
          key={term}
          role="checkbox"
          label={capitalizeText(formatTerm(term))}
          isSelected={savedTerms.includes(term)}
          onPress={() => toggleTerm(term)}
        />
      ))}
      {typedTerms.map((term) => (
        <Chip
          key={term}
          label={capitalizeText(formatTerm(term))}
          aria-label={profileText.formatRemoveTerm(formatTerm(term))}
          trailingIcon="close"
          isSelected
          onPress={() => toggleTerm(term)}
        />
      ))}
    </ChipWrap>
  );
}

function UnresolvedTermPrompt({ input, term, suggestions }: UnresolvedTerm & { input: TermInput }): ReactElement {
  return (
    <Banner icon="help-circle-outline" message={profileText.formatUnknownTerm(term)}>
      <ChipWrap>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={commonText.formatSuggestion(suggestion)}
            onPress={() => input.replaceUnresolvedTerm(suggestion)}
          />
        ))}
        <Chip label={profileText.formatKeepTerm(term)} onPress={input.keepUnresolvedTerm} />
      </ChipWrap>
    </Banner>
  );
}

export function TermEditor({ input }: { input: TermInput }): ReactElement {
  return (
    <Column>
      <TermChips input={input} />
      <AddField
        label={profileText.terms[input.kind].field}
        value={input.text}
        error={input.error}
        onChangeText={input.changeText}
        onSubmit={() => input.submitText(input.text)}
      />
      {input.unresolvedTerm ? (
        <UnresolvedTermPrompt input={input} {...input.unresolvedTerm} />
      ) : (
        <FoodSuggestions query={input.text} onSelect={input.submitText} />
      )}
    </Column>
  );
}
