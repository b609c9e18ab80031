import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { completeOnboarding } from '@application/profile/profile-actions';
import { useAnnouncement } from '@presentation/base/hooks/use-announcement';
import { useIsCompact } from '@presentation/base/hooks/use-is-compact';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { RADII, SPACING } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { Button } from '@presentation/base/widgets/button';
import { Row } from '@presentation/base/widgets/layout';
import { PlateArtwork } from '@presentation/base/widgets/plate-artwork';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '@presentation/base/widgets/screen';
import { Section } from '@presentation/base/widgets/section';
import { SegmentBar } from '@presentation/base/widgets/segment-bar';
import { commonText } from '@presentation/i18n/common-text';
import { profileText } from '@presentation/i18n/profile-text';
import { DietEditor } from '@presentation/screens/profile/editors/diet-editor';
import { TermEditor } from '@presentation/screens/profile/editors/term-editor';
import { useTermInput } from '@presentation/screens/profile/editors/use-term-input';
import { useSession } from '@presentation/session/session-context';

const { onboarding: onboardingText, terms: termsText } = profileText;

const STEPS = [
  {
    id: 'diet',
    title: profileText.dietQuestion,
    hint: profileText.dietHint,
    gradient: 'green',
    emojis: ['🥦', '🐟', '🍗'],
  },
  {
    id: 'allergies',
    title: onboardingText.allergiesQuestion,
    hint: termsText.allergy.hint,
    gradient: 'gold',
    emojis: ['🥜', '🥛', '🦐'],
  },
  {
    id: 'tastes',
    title: onboardingText.tastesQuestion,
    hint: onboardingText.tastesHint,
    gradient: 'coral',
    emojis: ['🍋', '🍄', '🌶️'],
  },
] as const;

export function OnboardingScreen(): ReactElement {
  const session = useSession();
  const isCompact = useIsCompact();
  const [stepIndex, setStepIndex] = useState(0);
  const allergyInput = useTermInput('allergy');
  const dislikeInput = useTermInput('dislike');
  const preferredInput = useTermInput('preferred');
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  useAnnouncement(step.title);

  /** Text that is still in a field is saved first: a typed allergy must never be dropped. */
  function leaveStep(nextStepIndex: number): void {
    const inputs = { diet: [], allergies: [allergyInput], tastes: [dislikeInput, preferredInput] }[step.id];
    if (!inputs.every((input) => input.submitText(input.text))) return;
    if (nextStepIndex < STEPS.length) setStepIndex(nextStepIndex);
    else completeOnboarding(session).catch(showErrorNotice);
  }

  const goBack = useEffectEvent(() => {
    if (stepIndex > 0) leaveStep(stepIndex - 1);
    return stepIndex > 0;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => goBack());
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <ScreenHeader
        caption={commonText.formatStep(stepIndex + 1, STEPS.length)}
        title={step.title}
        action={<Button variant="link" label={onboardingText.skip} onPress={() => leaveStep(STEPS.length)} />}
      >
        <SegmentBar filledCount={stepIndex + 1} totalCount={STEPS.length} />
      </ScreenHeader>
      <ScreenBody key={step.id}>
        {!isCompact && (
          <PlateArtwork emojis={step.emojis} gradient={step.gradient} diameter={112} style={styles.artwork} />
        )}
        <AppText color="textMuted">{`${step.hint} ${onboardingText.footnote}`}</AppText>
        {step.id === 'diet' && <DietEditor />}
        {step.id === 'allergies' && <TermEditor input={allergyInput} />}
        {step.id === 'tastes' &&
          [dislikeInput, preferredInput].map((input) => (
            <Section key={input.kind} label={termsText[input.kind].title}>
              <TermEditor input={input} />
            </Section>
          ))}
      </ScreenBody>
      <ScreenFooter>
        <Row align="stretch" wrap>
          {stepIndex > 0 && (
            <Button fill variant="tonal" label={commonText.back} onPress={() => leaveStep(stepIndex - 1)} />
          )}
          <Button
            fill
            label={isLastStep ? onboardingText.finish : onboardingText.next}
            onPress={() => leaveStep(stepIndex + 1)}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { marginTop: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.card },
});
