const HAIR = {
  cropped: {
    behind: '',
    front: 'M33 41c-2-14 5-21 15-21s17 7 15 21c-1-6-2-9-4-11-7-2-15-2-22 0-2 2-3 5-4 11z',
  },
  parted: {
    behind: '',
    front: 'M33 43c-4-16 3-25 16-25 12 0 18 9 14 25-1-6-3-10-6-13-6 3-13 3-20 2-2 3-3 6-4 11z',
  },
  bob: {
    behind: 'M29 58c-3-22 1-39 19-39s22 17 19 39c-5 4-33 4-38 0z',
    front: 'M32 44c-2-15 5-23 16-23s18 8 16 23c-4-4-8-9-10-15-4 7-13 12-22 15z',
  },
};

/**
 * A faceless head-and-shoulders drawing of a chauffeur in a dark suit, as a data address.
 * @param {{ skin: string, hair: string, style: keyof typeof HAIR }} look
 */
export function drawPortrait({ skin, hair, style }) {
  /** @type {(outline: string, fill: string) => string} */
  const shape = (outline, fill) => (outline ? `<path d="${outline}" fill="${fill}"/>` : '');
  const svg = [
    '<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 96 96">',
    shape('M0 0h96v96H0z', '#4A453D'),
    shape(HAIR[style].behind, hair),
    shape('M10 96c1-15 5-21 16-24l14-6h16l14 6c11 3 15 9 16 24z', '#121213'),
    shape('M41 52h14v16l-7 8-7-8z', skin),
    shape('M41 52h14v8c-4 4-10 5-14 2z', '#00000026'),
    shape('M40 64l8 7 8-7 2 3-10 29-10-29z', '#F4EFE6'),
    shape('M48 71l3 3-1.5 3 2 9-3.5 10-3.5-10 2-9-1.5-3z', '#CDB07A'),
    shape('M38 67l10 29-15-16 3-3-4-2zM58 67l-10 29 15-16-3-3 4-2z', '#232324'),
    shape('M34 38c0-10 6-15 14-15s14 5 14 15v5c0 10-7 17-14 17s-14-7-14-17z', skin),
    shape(HAIR[style].front, hair),
    '</svg>',
  ].join('');
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
