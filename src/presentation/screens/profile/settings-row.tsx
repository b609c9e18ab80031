import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADII } from '@presentation/base/theme/tokens';
import { createStylesHook, useTheme } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { Icon, type IconName } from '@presentation/base/widgets/icon';
import { ListRow } from '@presentation/base/widgets/list-row';
import { joinLabels } from '@presentation/i18n/format-text';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  detail?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function SettingsRow({
  icon,
  label,
  onPress,
  detail,
  isDestructive = false,
  isBusy = false,
}: SettingsRowProps): ReactElement {
  const { palette } = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      label={joinLabels([label, detail])}
      touchableProps={{ onPress: () => onPress(), disabled: isBusy }}
      leading={
        <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      }
      trailing={isBusy ? <ActivityIndicator color={palette.primary} /> : <Icon name="chevron-forward" />}
    >
      <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textMuted" numberOfLines={3}>
          {detail}
        </AppText>
      ) : null}
    </ListRow>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: { padding: 10, borderRadius: RADII.tile, backgroundColor: palette.primaryContainer },
  destructiveTile: { backgroundColor: palette.accentContainer },
}));
