/**
 * What riders call the example markets' airports in Spanish and Japanese, by IATA code. They are matched
 * when searching, and never shown.
 * @type {Record<string, string | undefined>}
 */
export const AIRPORT_ALIASES = {
  BUR: 'バーバンク空港 ロサンゼルス',
  EWR: 'Nueva York ニューアーク空港 ニューヨーク',
  HND: 'Tokio 羽田空港 はねだ 東京',
  JFK: 'Nueva York ケネディ空港 ニューヨーク',
  LAX: 'ロサンゼルス空港',
  LCY: 'Londres ロンドン シティ空港',
  LGA: 'Nueva York ラガーディア空港 ニューヨーク',
  LGB: 'ロングビーチ空港 ロサンゼルス',
  LGW: 'Londres ガトウィック空港 ロンドン',
  LHR: 'Londres ヒースロー空港 ロンドン',
  LTN: 'Londres ルートン空港 ロンドン',
  MDW: 'ミッドウェー空港 シカゴ',
  NRT: 'Tokio 成田空港 なりた 東京',
  ORD: 'オヘア空港 シカゴ',
  STN: 'Londres スタンステッド空港 ロンドン',
};
