import { View } from 'react-native';
import { addDays } from '../../../../rules';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { DatePicker } from '../../components/DatePicker';
import { Icon } from '../../components/Icon';
import { useTexts, useToday } from '../../contexts/ServicesContext';
import { CENTRED, SPACE } from '../../styles/theme';

const DAYS_BACK = 365;
const CENTRED_ROW = { ...CENTRED, flexDirection: 'row', flexShrink: 1 };

export function DateStepper({ date, onChange }) {
  const { t, longDate } = useTexts();
  const today = useToday();
  const earliest = addDays(today, -DAYS_BACK);
  return (
    <View style={CENTRED_ROW}>
      <IconButton
        icon="chevron-back"
        tone="onBrand"
        label={t('results.previousDay')}
        disabled={date <= earliest}
        onPress={() => onChange(addDays(date, -1))}
      />
      <DatePicker
        label={t('results.date')}
        value={date}
        min={earliest}
        max={today}
        style={[CENTRED_ROW, { gap: SPACE.s }]}
        onChange={onChange}
      >
        <Icon name="calendar-outline" size={18} tone="onBrand" />
        <AppText centred variant="subtitle" tone="onBrand">
          {longDate(date)}
        </AppText>
      </DatePicker>
      <IconButton
        icon="chevron-forward"
        tone="onBrand"
        label={t('results.nextDay')}
        disabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}
