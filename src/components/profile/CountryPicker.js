/** @import { CountryCode } from 'libphonenumber-js/max' */
/** @import { Locale } from '../../shared/text/locale.js' */
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { COUNTRY_ALIASES } from '../../shared/text/countryAliases.js';
import { en } from '../../shared/text/en.js';
import { matches } from '../../shared/text/matches.js';
import { layout, space } from '../../shared/theme.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { TextField } from '../TextField.js';

/** @typedef {{ country: CountryCode, onPick: (country: CountryCode) => void }} Props */

/**
 * In the language's own order. Each also goes by its code, its nicknames and its English names.
 * @param {Locale} locale
 */
function countriesIn({ t, language }) {
  const { compare } = new Intl.Collator(language);
  return getCountries()
    .map((code) => {
      const name = t(`countries.${code}`);
      const aliases = [COUNTRY_ALIASES[language][code], COUNTRY_ALIASES.en[code]];
      const names = [code, name, en.countries[code], ...aliases.flatMap((list) => list?.split(', ') ?? [])];
      return {
        code,
        title: `${name} +${getCountryCallingCode(code)}`,
        names: names.map((each) => each.replaceAll('.', '').toLowerCase()),
      };
    })
    .sort((a, b) => compare(a.title, b.title));
}

/** @param {Props} props */
function CountryList({ country, onPick }) {
  const locale = useLocale();
  const { t } = locale;
  const [typed, setTyped] = useState('');
  const countries = useMemo(() => countriesIn(locale), [locale]);
  const wanted = typed.replaceAll('.', '').trim().toLowerCase();
  // "uk" is also how Ukraine begins.
  const rank = (/** @type {(typeof countries)[number]} */ { code, names }) =>
    2 * Number(names.includes(wanted)) + Number(code === country);
  const found = countries
    .filter(({ title, names }) => matches([title, ...names].join(' '), wanted))
    .sort((a, b) => rank(b) - rank(a));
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
