// Dispatch names a car's colour in free text. The Spanish agrees with "color", since a model's gender is not known.
/** @import { Language } from '../rules/languages.js' */

/** @type {Record<Language, string>[]} */
export const CAR_COLORS = [
  { en: 'Black', es: 'negro', ja: '黒' },
  { en: 'White', es: 'blanco', ja: '白' },
  { en: 'Silver', es: 'plata', ja: 'シルバー' },
  { en: 'Grey', es: 'gris', ja: 'グレー' },
  { en: 'Blue', es: 'azul', ja: '青' },
  { en: 'Red', es: 'rojo', ja: '赤' },
  { en: 'Green', es: 'verde', ja: '緑' },
  { en: 'Brown', es: 'marrón', ja: '茶色' },
  { en: 'Yellow', es: 'amarillo', ja: '黄色' },
  { en: 'Orange', es: 'naranja', ja: 'オレンジ' },
  { en: 'Purple', es: 'morado', ja: '紫' },
  { en: 'Pink', es: 'rosa', ja: 'ピンク' },
  { en: 'Gold', es: 'dorado', ja: 'ゴールド' },
  { en: 'Bronze', es: 'bronce', ja: 'ブロンズ' },
  { en: 'Beige', es: 'beis', ja: 'ベージュ' },
  { en: 'Cream', es: 'crema', ja: 'クリーム色' },
  { en: 'Ivory', es: 'marfil', ja: 'アイボリー' },
  { en: 'Champagne', es: 'champán', ja: 'シャンパンゴールド' },
  { en: 'Burgundy', es: 'burdeos', ja: 'ワインレッド' },
  { en: 'Maroon', es: 'granate', ja: 'えんじ色' },
  { en: 'Graphite', es: 'grafito', ja: 'グラファイト' },
  { en: 'Charcoal', es: 'gris carbón', ja: 'チャコールグレー' },
  { en: 'Navy', es: 'azul marino', ja: '紺' },
  { en: 'Navy blue', es: 'azul marino', ja: '紺' },
  { en: 'Midnight blue', es: 'azul noche', ja: 'ミッドナイトブルー' },
  { en: 'Dark blue', es: 'azul oscuro', ja: 'ダークブルー' },
  { en: 'Light blue', es: 'azul claro', ja: '水色' },
  { en: 'Dark grey', es: 'gris oscuro', ja: 'ダークグレー' },
  { en: 'Light grey', es: 'gris claro', ja: 'ライトグレー' },
  { en: 'Dark green', es: 'verde oscuro', ja: 'ダークグリーン' },
  { en: 'Pearl white', es: 'blanco perla', ja: 'パールホワイト' },
];

/** @param {string} color */
const plain = (color) =>
  color
    .toLowerCase()
    .replace(/[\s_-]+/g, '')
    .replace('gray', 'grey');

/**
 * One that is not known, or is in this language already, stays as it was sent.
 * @param {Language} language
 * @param {string} sent
 */
export function colorName(language, sent) {
  const wanted = plain(sent);
  const known = CAR_COLORS.filter((names) => Object.values(names).some((name) => plain(name) === wanted));
  return known.some((names) => plain(names[language]) === wanted) ? sent : (known[0]?.[language] ?? sent);
}
