import { useState } from 'react';
import { Modal, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { drawsOn, REGIONS, searchStations } from '../../../rules';
import { useTexts } from '../contexts/ServicesContext';
import { COLUMN, RADIUS, ROW, SPACE, themedStyles } from '../styles/theme';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { useCardStyles } from './Card';
import { useInputBox, useInputText } from './Field';
import { Header } from './Header';
import { Icon, IconTile } from './Icon';
import { Notice } from './Notice';
import { CONTENT, Screen } from './Screen';
import { Toast } from './Toast';
import { Touchable } from './Touchable';

const SEARCH_OVERLAP = 26;
// Where the ticket shows a name that nobody would look for under the station's.
const PRINTED_AS = { 'da-lat': 'Lâm Đồng' };

function groupStations({ search, date, firstRegion }, { t, shortDate }) {
  const matches = searchStations(search);
  const regions = [firstRegion, ...REGIONS.filter((region) => region !== firstRegion)];
  const inRegion = (region) => matches.filter((station) => station.region === region);
  const drawing = date ? regions.flatMap(inRegion).filter(({ id }) => drawsOn(id, date)) : [];
  return [
    { title: date && t('stations.onDate', { date: shortDate(date) }), stations: drawing },
    ...regions.map((region) => ({
      title: t(`regions.${region}`),
      stations: inRegion(region).filter((station) => !drawing.includes(station)),
    })),
  ].filter(({ stations }) => stations.length > 0);
}

function StationOption({ station, isChosen, isChecklist, onPress }) {
  const { t } = useTexts();
  const styles = useStyles();
  const days = station.drawDays.map((day) => t(`weekdays.${day}`)).join(', ');
  const semantics = isChecklist && { role: 'checkbox', 'aria-checked': isChosen };
  const mark = isChosen ? 'checkmark-circle' : isChecklist && 'ellipse-outline';
  return (
    <Touchable
      aria-label={station.name}
      {...semantics}
      style={[useCardStyles().card, styles.option]}
      onPress={onPress}
    >
      <IconTile name="location" size={38} />
      <View style={styles.grow}>
        <AppText variant="strong">{station.name}</AppText>
        <AppText variant="caption" tone="secondary">
          {PRINTED_AS[station.id] ? `${PRINTED_AS[station.id]} · ${days}` : days}
        </AppText>
      </View>
      {mark && <Icon name={mark} size={26} tone={isChosen ? 'brand' : 'outline'} />}
    </Touchable>
  );
}

/** A searchable list of stations over the whole app: `date`'s first, then by region. */
export function StationPicker({ title, date, firstRegion = 'S', isChecklist, isChosen, onPick, onClose }) {
  const texts = useTexts();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [search, setSearch] = useState('');
  const groups = groupStations({ search, date, firstRegion }, texts);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.ground}>
        <View style={[COLUMN, styles.grow, { paddingBottom: bottom }]}>
          <Screen header={<Header title={title} onBack={onClose} overlap={SEARCH_OVERLAP} />}>
            <View style={[useInputBox(), styles.search]}>
              <Icon name="search" size={20} tone="secondary" />
              <TextInput
                {...useInputText('body', styles.searchText)}
                aria-label={texts.t('stations.search')}
                placeholder={texts.t('stations.search')}
                autoCorrect={false}
                value={search}
                onChangeText={setSearch}
              />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT}>
              {groups.length === 0 && <Notice text={texts.t('stations.noMatch')} />}
              {groups.map((group) => (
                <View key={group.title} style={styles.group}>
                  <Heading>{group.title}</Heading>
                  {group.stations.map((station) => (
                    <StationOption
                      key={station.id}
                      station={station}
                      isChecklist={isChecklist}
                      isChosen={isChosen(station.id)}
                      onPress={() => onPick(station.id)}
                    />
                  ))}
                </View>
              ))}
            </ScrollView>
            <Toast />
            {isChecklist && <Button style={styles.done} label={texts.t('common.done')} onPress={onClose} />}
          </Screen>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { flex: 1, backgroundColor: colours.ground },
  grow: { flex: 1 },
  search: { marginHorizontal: SPACE.l, borderColor: colours.line, boxShadow: colours.shadow },
  searchText: { flex: 1, minWidth: 0, alignSelf: 'stretch', outlineWidth: 0 },
  group: { gap: SPACE.s },
  option: { ...ROW, padding: SPACE.m, borderRadius: RADIUS.button },
  done: { margin: SPACE.m },
}));
