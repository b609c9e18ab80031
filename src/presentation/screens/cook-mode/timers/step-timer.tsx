import type { ReactElement } from 'react';
import { Circle, Svg } from 'react-native-svg';
import { pauseTimer, resetTimer } from '@application/cooking/cook-mode-actions';
import type { TimerDefinition } from '@domain/cooking/cook-progress';
import { useIsCompact } from '@presentation/base/hooks/use-is-compact';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { ICON_SIZES, RADII, SPACING } from '@presentation/base/theme/tokens';
import { createStylesHook, useTheme } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { Button } from '@presentation/base/widgets/button';
import { Icon } from '@presentation/base/widgets/icon';
import { Column, Row } from '@presentation/base/widgets/layout';
import { Touchable } from '@presentation/base/widgets/touchable';
import { cookModeText } from '@presentation/i18n/cook-mode-text';
import { formatCountdown, joinLabels } from '@presentation/i18n/format-text';
import { useCookProgress } from '@presentation/recipes/recipe-hooks';
import { useSession } from '@presentation/session/session-context';
import { startTimerWithNotification } from './start-timer-with-notification';
import { useRemainingMs } from './use-remaining-ms';

const RING_SIZE = 200;
const RING_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const timerText = cookModeText.timer;
const CONTROLS_BY_STATUS = {
  idle: { label: timerText.start, icon: 'play' },
  running: { label: timerText.pause, icon: 'pause' },
  paused: { label: timerText.resume, icon: 'play' },
  finished: { label: timerText.finished, icon: 'alarm' },
} as const;

function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { palette } = useTheme();
  const styles = useStyles();
  const circleProps = { cx: '50%', cy: '50%', r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
      <Circle {...circleProps} stroke={palette.border} />
      <Circle
        {...circleProps}
        stroke={palette.primary}
        strokeDasharray={RING_CIRCUMFERENCE}
        strokeDashoffset={RING_CIRCUMFERENCE * (1 - fraction)}
      />
    </Svg>
  );
}

export function StepTimer({ definition }: { definition: TimerDefinition }): ReactElement {
  const session = useSession();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const timer = useCookProgress().timers.find(({ id }) => id === definition.id);
  const remainingMs = useRemainingMs(timer) ?? definition.durationMs;
  const { label, icon } = CONTROLS_BY_STATUS[timer?.status ?? 'idle'];
  const color = timer?.status === 'finished' ? 'accent' : 'primary';

  function toggleTimer(): Promise<void> {
    if (timer?.status === 'running') return pauseTimer(session, timer);
    if (timer?.status === 'finished') return resetTimer(session, timer);
    return startTimerWithNotification(session, definition);
  }

  return (
    <Column align="center" gap="none">
      <Touchable
        aria-label={joinLabels([label, formatCountdown(remainingMs)])}
        onPress={() => toggleTimer().catch(showErrorNotice)}
        style={isCompact ? styles.bar : styles.dial}
      >
        {!isCompact && <ProgressRing fraction={remainingMs / definition.durationMs} />}
        <AppText variant="countdown">{formatCountdown(remainingMs)}</AppText>
        <Row gap="xs">
          <Icon name={icon} color={color} size={ICON_SIZES.small} />
          <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </Row>
      </Touchable>
      {timer && (
        <Button
          variant="link"
          label={timerText.reset}
          onPress={() => resetTimer(session, timer).catch(showErrorNotice)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  dial: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', gap: SPACING.xs },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
