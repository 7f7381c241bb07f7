import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { vietnamDate, vietnamInstant } from '../../../rules';
import { useTexts, useToday } from '../contexts/ServicesContext';
import { SPACE, useColours } from '../styles/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Touchable } from './Touchable';

// iOS gives its calendar a width of its own, which is more than a small phone's dialog has.
const IOS_CALENDAR_WIDTH = 330;

const toDate = (date, time) => (date ? new Date(vietnamInstant(date, time)) : undefined);
const fromDate = (picked) => vietnamDate(picked.getTime());

/** Makes its children open the system's calendar. Dates are Vietnam's, wherever the phone is. */
export function DatePicker({ label, value, min, max, onChange, style, children }) {
  const { t, language, longDate } = useTexts();
  const { brand } = useColours();
  const today = useToday();
  const scale = Math.min(1, (useWindowDimensions().width - 2 * SPACE.l) / IOS_CALENDAR_WIDTH);
  const [browsed, setBrowsed] = useState(null);

  const calendarAt = (date) => ({
    mode: 'date',
    timeZoneName: 'Asia/Ho_Chi_Minh',
    value: toDate(date, '12:00'),
    minimumDate: toDate(min, '00:00'),
    maximumDate: toDate(max, '23:59'),
  });

  function open() {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setBrowsed(value ?? today);
    return DateTimePickerAndroid.open({
      ...calendarAt(value ?? today),
      onValueChange: (_, picked) => onChange(fromDate(picked)),
    });
  }

  function confirm() {
    setBrowsed(null);
    onChange(browsed);
  }

  return (
    <>
      <Touchable aria-label={value ? `${label}, ${longDate(value)}` : label} style={style} onPress={open}>
        {children}
      </Touchable>
      {browsed && (
        <Dialog title={label} onDismiss={() => setBrowsed(null)}>
          <DateTimePicker
            {...calendarAt(browsed)}
            display="inline"
            locale={language}
            accentColor={brand}
            style={{ alignSelf: 'center', transform: [{ scale }] }}
            onValueChange={(_, picked) => setBrowsed(fromDate(picked))}
          />
          <Button label={t('common.done')} onPress={confirm} />
          <Button kind="quiet" label={t('common.cancel')} onPress={() => setBrowsed(null)} />
        </Dialog>
      )}
    </>
  );
}
