import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { zoneName } from '../../src/shared/text/format.js';
import { localeFor } from '../../src/shared/text/locale.js';
import { expectText, launchSignedIn, tap } from './support/app.js';
import { aFinishedRide, aRide, cancelledFree, TOKYO } from './support/examples.js';
import { mockPhone } from './support/phone.js';

const HIDDEN_TOO = { includeHiddenElements: true };

function launchIn(tag, uses24hourClock, state) {
  Object.assign(mockPhone, { languages: [tag], uses24hourClock });
  return launchSignedIn(state);
}

test.each([
  ['en-US', /^[\d,]+ mi$/, '14.8 mi · 33 min · Google Maps'],
  ['en-DE', /^[\d.]+ km$/, '23,8 km · 33 min · Google Maps'],
])('in %s the scale bar and the trip use the distances of the region', async (tag, scale, summary) => {
  await launchIn(tag, false);
  await tap('Airport');
  expect(screen.getByText(scale, HIDDEN_TOO)).toBeOnTheScreen();
  await tap('Book Now');
  expectText(summary);
});

test.each([
  ['en-US', false, 'Sun', /11:30 AM, New York time/],
  ['en-GB', true, 'Mon', /11:30, New York time/],
  ['en-EG', false, 'Sat', /11:30 AM, New York time/],
])("in %s the calendar and the clock are the region's", async (tag, is24Hour, firstDay, time) => {
  await launchIn(tag, is24Hour);
  await tap('Schedule', 'radio');
  expect(screen.getAllByText(/^(Sat|Sun|Mon)$/, HIDDEN_TOO)[0]).toHaveTextContent(firstDay);
  expectText(time);
  if (Platform.OS !== 'android') return;
  await tap(/^Time, 11:30/);
  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({ is24Hour });
});

test('Japanese sentences follow one another with no space, and the card page is told the language', async () => {
  await launchIn('ja-JP', true, { cards: [], rides: [aRide(cancelledFree('DISPATCH'))] });
  await tap('予約を開く');
  expectText(/。料金はかかっていません。$/);
  await tap('戻る');
  await tap('Airport');
  await tap('今すぐ予約');
  expect(screen.getByLabelText('カード情報').props.source.uri).toContain('?language=ja#');
});

test("a Spanish receipt and its PDF name the zone's city in Spanish", async () => {
  await launchIn('es-ES', true, { rides: [aFinishedRide({ pickup: TOKYO })] });
  await tap(/^Reservas/);
  await tap('Anteriores', 'tab');
  await tap(/hora de Tokio/);
  await tap('Compartir PDF');
  const { html, fileName } = generatePDF.mock.lastCall[0];
  expect(fileName).toBe('Recibo-R-1001');
  expect(html).toMatch(/lang="es".*120,00\sUS\$.*hora de Tokio/s);
});

test("a city with no translation keeps its zone's own name", () => {
  expect(zoneName(localeFor('es', null), 'America/Argentina/Buenos_Aires')).toBe('hora de Buenos Aires');
});
