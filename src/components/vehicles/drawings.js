/** @import { ClassCode } from '../../shared/rules/types.js' */

/**
 * A car seen from the side, facing right, on a sheet 260 by 92 with the road at 86.
 *
 * @typedef {object} Drawing
 * @property {string} upperBody From the rear bumper, over the roof, to the front bumper.
 * @property {number} sill The height of the body's lower edge.
 * @property {{ radius: number, rear: number, front: number }} wheels
 * @property {string} glass
 * @property {string} pillars
 * @property {string} seams Doors and panel gaps.
 * @property {string} coachline
 * @property {string} handles
 * @property {string} mirror
 * @property {string} headlamp
 * @property {string} tailLamp
 */

export const SHEET = { width: 260, height: 92, road: 86 };

/** @type {Record<ClassCode, Drawing>} */
export const DRAWINGS = {
  SEDAN: {
    upperBody:
      'M38 77L27 74.5C23.5 73.5 22 69 22.5 63L24.5 57L25 50.5C25.2 48.6 26.5 47.8 29 47.5L46 45.6C60 38 76 30.6 102 29.3C120 28.4 134 29 144 32.4C154 36 164 42 173 47C196 48.2 217 51 230 55.4C235 57.2 237 60 237 64L237.6 72C237.8 76 235 78 231 78',
    sill: 78,
    wheels: { radius: 14, rear: 68, front: 201 },
    glass:
      'M59 46C71 38 86 33 104 32.4C120 31.9 133 32.5 142 35.7C149 38.3 157 43 163 48.4C128 48.4 90 47.6 59 46Z',
    pillars: 'M115 32.6L117.5 47.8M81 36.6L79 46.6',
    seams: 'M117.5 49C119 58 119 68 118 75M168 49.5C172 57 172 68 170 75M76 48C78 53 88 58 90 75H180',
    coachline: 'M42 52.4C90 52 160 52.4 212 54',
    handles: 'M88 56h8M124 56.6h8',
    mirror: 'M154 48.6c0-3.6 2-5 5-4.6c3 .5 4.4 2.6 4 5Z',
    headlamp: 'M219 56.6C225 57.2 231 58.8 234.5 61.2C229 61.8 222 60.4 219 56.6Z',
    tailLamp: 'M25 52.4H38C35 55.4 30 56.2 24.6 56.2Z',
  },
  SUV: {
    upperBody:
      'M38 74L27 71.5C24 70.8 23 68 23 64L24.5 42C26 32 29.5 22 33 17L30 14.6C31 13.4 34 13 38 12.8C72 11.4 112 11.4 138 13C144 13.4 148 15 152 18.4L173 36C194 36.6 216 38 229 40.4C234 41.4 236 44 236.4 49L237.6 68C237.8 73 235 75.4 231 75.4',
    sill: 75.4,
    wheels: { radius: 16.5, rear: 70, front: 199 },
    glass: 'M34 36C35.5 29 38 22 41.5 17.8C74 16.4 112 16.4 136 17.4C141 17.6 144 19 147 21.6L164 37.6Z',
    pillars: 'M116 17.2L118 36.8M76 17.2L73 36.2M78 17.2L75.4 36.2',
    seams: 'M118 38C119.5 50 119.5 62 118.5 71M168 39C171.5 48 172 62 170 71M77 38C78 48 92 52 95 71H175',
    coachline: 'M31 43.4C90 43 160 43.4 220 45.4',
    handles: 'M85 47.4h9M125 47.6h9',
    mirror: 'M155 38c0-5 2-6.6 5.6-6.2c3.4 .5 4.6 3.4 4.2 6.6Z',
    headlamp: 'M223 44.4L235 46L236 60L233.6 60L232.4 48.6L224 47.4Z',
    tailLamp: 'M29.4 26L31 26C29 33 27.8 40 27.4 56L24 56L24.8 42C25.8 36 27.4 30.4 29.4 26Z',
  },
  VAN: {
    upperBody:
      'M34 77L23 76C20.5 75.7 19.5 74 19.5 71L20 40C20.4 26 21.6 15 23.4 9C24.4 5.4 27 4 32 4L158 4C170 4 177 6.4 183 12.6C191 21 200 33 207 41.6C218 44.4 229 48 235 52.4C239 55.4 240 59 240.2 64L240.4 73C240.4 76.6 238 78 234 78',
    sill: 78,
    wheels: { radius: 13.5, rear: 68, front: 207 },
    glass:
      'M29 39.4C29.2 31 29.8 24 31 18.4C31.3 17 32 16.6 34 16.6L170 16.6C175 16.6 178 18 181 21.6L196.4 42.4C197.2 44 196.4 45 194.6 45C182 45 172 42 160 40.4Z',
    pillars: 'M69 17V39.4M109 17V39.8M155 17V40M157.4 17V40.2',
    seams: 'M109 41V74M156.4 42V74M196 47C194 54 187 58 186 74H89M36 10.4H168',
    coachline: 'M27 47.4C90 47.4 160 49 214 52',
    handles: 'M141 53.4h9M162 54h9',
    mirror: 'M189 45c-.6-6 .4-9 3.6-9c3.4 0 4.4 4 4 9.4Z',
    headlamp: 'M219 49.4C226 50.6 233 54 237 58.6C229 58.8 222 55.6 219 49.4Z',
    tailLamp: 'M20.2 44H23.6V63H19.8Z',
  },
  STRETCH: {
    upperBody:
      'M16 78L7 76C4 75.2 3 72 3.2 67L4.6 56.4C4.9 54.2 6 53.4 8.6 53.2L28 51.8C36 45 44 38.4 58 37.4C96 36.4 146 36.4 176 37.4C186 38 195 45 204 51.8C222 52.4 240 53.8 251 56.4C255 57.4 256.4 59.6 256.6 63L257 74C257 77.6 255 79.4 252 79.4',
    sill: 79.4,
    wheels: { radius: 12, rear: 42, front: 227 },
    glass: 'M43 52C47.6 45.6 53 41 61 40.6C98 39.8 146 39.8 174 40.6C182 41 189 46.6 196 52.8Z',
    pillars: 'M80 40.6V52M82.4 40.6V52M120 40.4V52.2M158 40.6V52.4M160.4 40.6V52.4',
    seams: 'M81.2 53.4V76.4M159.2 53.6V76.4M200 54C203 60 203 70 201.6 76.4M48 53.4C50 58 59 62 61 76.4H209',
    coachline: 'M14 56.6C90 56 170 56.4 238 57.6',
    handles: 'M69 60.4h7M164 60.6h7',
    mirror: 'M188 53c0-3.2 1.8-4.4 4.4-4c2.6 .4 3.8 2.2 3.6 4.4Z',
    headlamp: 'M243 58.8C248 59 252.6 60 255 61.4L255 63.6C250 63.6 245 62.4 243 58.8Z',
    tailLamp: 'M4.6 57.4H11L9.6 62.4H4Z',
  },
};
