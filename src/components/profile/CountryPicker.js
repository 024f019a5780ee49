/** @import { CountryCode } from 'libphonenumber-js/max' */
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COUNTRY_ALIASES } from '../../shared/text/countryAliases.js';
import { matches } from '../../shared/text/matches.js';
import { layout, space } from '../../shared/theme.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { TextField } from '../TextField.js';

/** @typedef {{ country: CountryCode, onPick: (country: CountryCode) => void }} Props */

/** @param {CountryCode} code */
const shortNamesOf = (code) =>
  [code, ...(COUNTRY_ALIASES[code]?.split(', ') ?? [])].map((name) => name.toLowerCase());

/** @param {Props} props */
function CountryList({ country, onPick }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const wanted = typed.replaceAll('.', '').trim().toLowerCase();
  // "uk" is also how Ukraine begins.
  const rank = (/** @type {CountryCode} */ code) =>
    2 * Number(shortNamesOf(code).includes(wanted)) + Number(code === country);
  const found = getCountries()
    .map((code) => ({ code, title: `${t(`countries.${code}`)} +${getCountryCallingCode(code)}` }))
    .filter(({ code, title }) =>
      matches(`${title.replaceAll('.', '')} ${shortNamesOf(code).join(' ')}`, wanted),
    )
    .sort((a, b) => rank(b.code) - rank(a.code) || a.title.localeCompare(b.title));
  return (
    <>
      <TextField
        label={t('profile.countrySearch')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      {found.length === 0 ? (
        <Text tone="muted">{t('profile.noCountry')}</Text>
      ) : (
        <View role="radiogroup" aria-label={t('profile.country')}>
          {found.map(({ code, title }) => (
            <Row key={code} title={title} checked={code === country} onPress={() => onPick(code)} />
          ))}
        </View>
      )}
    </>
  );
}

/**
 * The country that a number typed without its code belongs to.
 * @param {Props} props
 */
export function CountryPicker({ country, onPick }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = `${country} +${getCountryCallingCode(country)}`;
  return (
    <>
      <Tappable
        label={t('profile.countryChoice', { name: t(`countries.${country}`), shown })}
        onPress={() => setOpen(true)}
        style={[layout.row, layout.field, styles.button]}
      >
        <Text figures maxFontSizeMultiplier={1.3}>
          {shown}
        </Text>
        <Icon name="chevron-down-outline" size={14} />
      </Tappable>
      {open && (
        <Dialog tall title={t('profile.country')} onClose={() => setOpen(false)}>
          <CountryList
            country={country}
            onPick={(picked) => {
              setOpen(false);
              onPick(picked);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { gap: space.xs, paddingHorizontal: space.md } });
