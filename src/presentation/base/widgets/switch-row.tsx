import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Card } from './card';
import { Row } from './layout';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onValueChange }: SwitchRowProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Card>
      <Row justify="space-between">
        <AppText variant="bodyStrong" aria-hidden>
          {label}
        </AppText>
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: palette.textMuted, true: palette.primary }}
          thumbColor={palette.plate}
        />
      </Row>
    </Card>
  );
}
