import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { addDaysToDate, getLocalDate } from '@domain/local-date';
import { useTheme } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { Chip } from '@presentation/base/widgets/chip';
import { ChipWrap } from '@presentation/base/widgets/chip-groups';
import { Section } from '@presentation/base/widgets/section';
import { formatShortDate } from '@presentation/i18n/format-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { useToday } from '@presentation/session/session-context';

const editText = pantryText.edit;
/** iOS has an inline calendar, which reports each change of month too. Android has a dialog. */
const IS_PICKER_INLINE = Platform.OS === 'ios';

interface DateFieldProps {
  date: string | null;
  estimatedDate: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({ date, estimatedDate, onChange }: DateFieldProps): ReactElement {
  const { palette } = useTheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presets = [
    { label: editText.noDate, date: null },
    { label: editText.today, date: today },
    { label: editText.tomorrow, date: addDaysToDate(today, 1) },
    { label: editText.inThreeDays, date: addDaysToDate(today, 3) },
    { label: editText.inOneWeek, date: addDaysToDate(today, 7) },
  ];
  const customDate = presets.some((preset) => preset.date === date) ? null : date;

  function selectDate(selectedDate: string | null): void {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  function handlePickerChange(value: Date): void {
    setIsPickerOpen(IS_PICKER_INLINE);
    onChange(getLocalDate(value.getTime()));
  }

  return (
    <Section label={editText.useBy}>
      <ChipWrap role="radiogroup" aria-label={editText.useBy}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.date === date}
            onPress={() => selectDate(preset.date)}
          />
        ))}
        <Chip
          role="radio"
          label={customDate ? formatShortDate(customDate) : editText.pickDate}
          trailingIcon="calendar-outline"
          isSelected={customDate !== null}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </ChipWrap>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          display={IS_PICKER_INLINE ? 'inline' : 'default'}
          accentColor={palette.primary}
          value={parseISO(date ?? today)}
          onValueChange={(_event, value) => handlePickerChange(value)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {date === null && estimatedDate !== null && (
        <AppText variant="caption" color="textMuted">
          {editText.formatEstimate(estimatedDate)}
        </AppText>
      )}
    </Section>
  );
}
