import { useState } from 'react';
import { Keyboard, TextInput } from 'react-native';
import {
  addDays,
  formatDate,
  getStation,
  PRIZE_TABLES,
  recentDrawDates,
  REGIONS,
  ticketProblems,
} from '../../../../rules';
import { useTexts, useToday } from '../../contexts/ServicesContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Choices } from '../Choices';
import { DatePicker } from '../DatePicker';
import { Field, useInputBox, useInputText } from '../Field';
import { Icon } from '../Icon';
import { StationPicker } from '../StationPicker';
import { Touchable } from '../Touchable';

const DATE_CHIPS = 3;

function Chosen({ value, placeholder, icon }) {
  return (
    <>
      <AppText tone={value ? 'text' : 'secondary'} style={{ flex: 1 }}>
        {value || placeholder}
      </AppText>
      <Icon name={icon} size={20} tone="secondary" />
    </>
  );
}

function NumberField({ draft, marks, onChange, onSubmit }) {
  const { t } = useTexts();
  const spacing = { letterSpacing: draft.number ? 4 : 0 };
  // No maxLength: it would cut a pasted "12 34 56" short and leave a different number.
  return (
    <Field label={t('form.number')} {...marks}>
      <TextInput
        {...useInputText('digits', [useInputBox(marks), spacing])}
        aria-label={t('form.number')}
        aria-invalid={Boolean(marks.error)}
        placeholder={t('form.numberHint', { digits: PRIZE_TABLES[draft.region].ticketDigits })}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
        value={draft.number}
        onChangeText={(number) => onChange({ number })}
        onSubmitEditing={onSubmit}
      />
    </Field>
  );
}

function StationField({ draft, marks, onChange }) {
  const { t } = useTexts();
  const [isPicking, setPicking] = useState(false);
  const name = getStation(draft.stationId)?.name;
  const northernHint = draft.region === 'N' && (
    <AppText variant="caption" tone="secondary">
      {t('form.northernStation')}
    </AppText>
  );

  function open() {
    Keyboard.dismiss();
    setPicking(true);
  }

  function pick(stationId) {
    setPicking(false);
    onChange({ stationId });
  }

  return (
    <Field label={t('form.station')} {...marks} after={northernHint}>
      <Touchable
        aria-label={`${t('form.station')}, ${name ?? t('form.chooseStation')}`}
        style={useInputBox(marks)}
        onPress={open}
      >
        <Chosen value={name} placeholder={t('form.chooseStation')} icon="chevron-down" />
      </Touchable>
      {isPicking && (
        <StationPicker
          title={t('form.chooseStation')}
          date={draft.drawDate}
          firstRegion={draft.region}
          isChosen={(id) => id === draft.stationId}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

// The calendar has no last day on purpose: the holder of tomorrow's ticket must be told so, not made to pick another.
function DateField({ draft, marks, onChange }) {
  const { t, longDate, shortDate } = useTexts();
  const today = useToday();
  const dates =
    draft.stationId && draft.region !== 'N'
      ? recentDrawDates(draft.stationId, today, DATE_CHIPS)
      : Array.from({ length: DATE_CHIPS }, (_, back) => addDays(today, -back));
  const options = dates.map((date) => ({
    value: date,
    label: date === today ? `${t('common.today')} ${formatDate(date, 'DD/MM')}` : shortDate(date),
  }));
  const choose = (drawDate) => onChange({ drawDate });
  const chips = (
    <Choices
      look="chips"
      label={t('form.recentDates')}
      options={options}
      value={draft.drawDate}
      onChange={choose}
    />
  );

  return (
    <Field label={t('form.date')} {...marks} after={chips}>
      <DatePicker label={t('form.date')} value={draft.drawDate} style={useInputBox(marks)} onChange={choose}>
        <Chosen
          value={draft.drawDate && longDate(draft.drawDate)}
          placeholder={t('form.chooseDate')}
          icon="calendar-outline"
        />
      </DatePicker>
    </Field>
  );
}

/** The editable ticket. Empty fields are faulted only once `showProblems` is set. `children` are its buttons. */
export function TicketForm({ draft, doubtful = [], showProblems, onChange, onSubmit, children }) {
  const { t, weekday } = useTexts();
  const problems = ticketProblems(draft, useToday());

  const describe = ({ code, digits, drawDays }) =>
    t(`problems.${code}`, {
      digits,
      station: getStation(draft.stationId)?.name,
      days: drawDays?.map((day) => t(`weekdays.${day}`)).join(t('common.and')),
      weekday: draft.drawDate && weekday(draft.drawDate),
      date: draft.drawDate && formatDate(draft.drawDate),
    });

  const fieldProps = (field, isFinished) => ({
    draft,
    onChange,
    marks: {
      error: problems[field] && (showProblems || isFinished) ? describe(problems[field]) : null,
      warning: doubtful.includes(field) ? t(draft[field] ? 'form.doubtful' : 'form.unread') : null,
    },
  });

  // A short number is not faulted on leaving the field: the message would move what the finger is about to tap.
  const isNumberTooLong = draft.number.length > PRIZE_TABLES[draft.region].ticketDigits;

  return (
    <Card>
      <NumberField {...fieldProps('number', isNumberTooLong)} onSubmit={onSubmit} />
      <StationField {...fieldProps('stationId', false)} />
      <DateField {...fieldProps('drawDate', Boolean(draft.drawDate))} />
      <Field label={t('form.region')}>
        <Choices
          label={t('form.region')}
          options={REGIONS.map((value) => ({ value, label: t(`regions.${value}`) }))}
          value={draft.region}
          onChange={(region) => onChange({ region })}
        />
      </Field>
      {children}
    </Card>
  );
}
