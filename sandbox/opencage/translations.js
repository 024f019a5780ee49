// What OpenCage's `language` changes. As in OpenStreetMap, most places have a name only in their own language.

/** @import { KnownPlace } from './places.js' */

/** @type {Record<string, Record<string, string | undefined> | undefined>} */
const NAMES = {
  es: {
    'United States of America': 'Estados Unidos de América',
    'United Kingdom': 'Reino Unido',
    Japan: 'Japón',
    'United Arab Emirates': 'Emiratos Árabes Unidos',
    'New York': 'Nueva York',
    'Los Angeles': 'Los Ángeles',
    London: 'Londres',
    Tokyo: 'Tokio',
    'John F. Kennedy International Airport': 'Aeropuerto Internacional John F. Kennedy',
    'LaGuardia Airport': 'Aeropuerto LaGuardia',
    'Los Angeles International Airport': 'Aeropuerto Internacional de Los Ángeles',
    "O'Hare International Airport": "Aeropuerto Internacional O'Hare",
    'Heathrow Airport': 'Aeropuerto de Heathrow',
    'Gatwick Airport': 'Aeropuerto de Gatwick',
    'Buckingham Palace': 'Palacio de Buckingham',
    'Haneda Airport': 'Aeropuerto de Haneda',
    'Narita International Airport': 'Aeropuerto Internacional de Narita',
    'Tokyo Station (東京駅)': 'Estación de Tokio',
    'Shinjuku Station (新宿駅)': 'Estación de Shinjuku',
    'Shibuya Station (渋谷駅)': 'Estación de Shibuya',
    'Shinagawa Station (品川駅)': 'Estación de Shinagawa',
    'Tokyo Tower': 'Torre de Tokio',
  },
  ja: {
    'United States of America': 'アメリカ合衆国',
    'United Kingdom': 'イギリス',
    Japan: '日本',
    'United Arab Emirates': 'アラブ首長国連邦',
    'New York': 'ニューヨーク',
    'Los Angeles': 'ロサンゼルス',
    Chicago: 'シカゴ',
    London: 'ロンドン',
    Tokyo: '東京',
    'John F. Kennedy International Airport': 'ジョン・F・ケネディ国際空港',
    'LaGuardia Airport': 'ラガーディア空港',
    'Los Angeles International Airport': 'ロサンゼルス国際空港',
    "O'Hare International Airport": 'オヘア国際空港',
    'Heathrow Airport': 'ヒースロー空港',
    'Gatwick Airport': 'ガトウィック空港',
    'Buckingham Palace': 'バッキンガム宮殿',
    'Haneda Airport': '羽田空港',
    'Ōta, Tokyo 144-0041': '〒144-0041 東京都大田区',
    'Narita International Airport': '成田国際空港',
    'Narita, Chiba 282-0004': '〒282-0004 千葉県成田市',
    'Tokyo Station (東京駅)': '東京駅',
    '1 Marunouchi, Chiyoda, Tokyo 100-0005': '〒100-0005 東京都千代田区丸の内1',
    'Shinjuku Station (新宿駅)': '新宿駅',
    'Shinjuku, Tokyo 160-0022': '〒160-0022 東京都新宿区',
    'Shibuya Station (渋谷駅)': '渋谷駅',
    'Shibuya, Tokyo 150-0002': '〒150-0002 東京都渋谷区',
    'Shinagawa Station (品川駅)': '品川駅',
    'Takanawa, Minato, Tokyo 108-0074': '〒108-0074 東京都港区高輪',
    'Imperial Hotel': '帝国ホテル',
    '1-1-1 Uchisaiwaichō, Chiyoda, Tokyo 100-8558': '〒100-8558 東京都千代田区内幸町1-1-1',
    'Park Hyatt Tokyo': 'パーク ハイアット 東京',
    '3-7-1-2 Nishi-Shinjuku, Shinjuku, Tokyo 163-1055': '〒163-1055 東京都新宿区西新宿3-7-1-2',
    'Aman Tokyo': 'アマン 東京',
    '1-5-6 Ōtemachi, Chiyoda, Tokyo 100-0004': '〒100-0004 東京都千代田区大手町1-5-6',
    'The Peninsula Tokyo': 'ザ・ペニンシュラ 東京',
    '1-8-1 Yūrakuchō, Chiyoda, Tokyo 100-0006': '〒100-0006 東京都千代田区有楽町1-8-1',
    'Tokyo Tower': '東京タワー',
    '4-2-8 Shibakōen, Minato, Tokyo 105-0011': '〒105-0011 東京都港区芝公園4-2-8',
    'Sensō-ji': '浅草寺',
    '2-3-1 Asakusa, Taitō, Tokyo 111-0032': '〒111-0032 東京都台東区浅草2-3-1',
  },
};

export const LANGUAGES = ['en', ...Object.keys(NAMES)];

/** @type {(text: string, language: string) => string} */
export const translate = (text, language) => NAMES[language]?.[text] ?? text;

/** @type {(place: KnownPlace, language: string) => KnownPlace} */
export const inLanguage = (place, language) => ({
  ...place,
  name: translate(place.name, language),
  address: translate(place.address, language),
  city: translate(place.city, language),
  country: translate(place.country, language),
});

/** @type {(name: string, language: string) => string} */
export const nearby = (name, language) =>
  ({ es: `Cerca de ${name}`, ja: `${name}付近` })[language] ?? `Near ${name}`;
