// Faces on a 40-point square. Each is a list of [ink, path], back to front.

const dot = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const pair = (gap, y, r) => dot(20 - gap, y, r) + dot(20 + gap, y, r);
const box = (x, y, width, height, r) =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}` +
  `h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}z`;

export const ANIMALS = Object.values({
  elephant: [
    ['shade', pair(9.5, 18, 6.5)],
    ['light', dot(20, 18, 8.5)],
    ['light', 'M17 23h6v6q0 2 3 1.5v3.5q-9 1.5-9-5z'],
    ['dark', pair(3.8, 17.5, 1.3)],
  ],
  cat: [
    ['shade', 'M9.5 19V8l9 5zM30.5 19V8l-9 5z'],
    ['light', box(9, 12, 22, 19, 9)],
    ['dark', `${pair(5, 20.5, 1.5)}M18 24h4l-2 2.5z`],
  ],
  buffalo: [
    ['gold', 'M15 17Q3 17 7 7q1 6 9 5zM25 17q12 0 8-10q-1 6-9 5z'],
    ['light', box(12, 11, 16, 19, 6)],
    ['shade', box(13, 24, 14, 9, 4.5)],
    ['dark', pair(4, 19, 1.4) + pair(2.8, 28.5, 1)],
  ],
  bear: [
    ['shade', pair(8, 12.5, 4)],
    ['light', dot(20, 21, 10.5)],
    ['shade', box(15.5, 22, 9, 7, 3.5)],
    ['dark', pair(4.5, 19, 1.4) + dot(20, 24.3, 1.6)],
  ],
  owl: [
    ['shade', 'M9 9l6 3h10l6-3v14q0 10-11 10T9 23z'],
    ['light', pair(5, 19.5, 5)],
    ['dark', pair(4.5, 19.5, 2)],
    ['gold', 'M17.8 23.5h4.4L20 28z'],
  ],
  rabbit: [
    ['shade', box(13, 5, 5.5, 16, 2.7) + box(21.5, 5, 5.5, 16, 2.7)],
    ['light', box(10.5, 16, 19, 17, 8)],
    ['dark', `${pair(4.2, 23.5, 1.4)}M18.4 26.5h3.2L20 28.7z`],
  ],
});

const AERIALS = [
  [
    ['shade', 'M19.2 8h1.6v6h-1.6z'],
    ['gold', dot(20, 7.5, 2.3)],
  ],
  [
    ['shade', 'M13.2 9h1.6v5h-1.6zM25.2 9h1.6v5h-1.6z'],
    ['gold', pair(6, 8.5, 1.8)],
  ],
  [['gold', box(15, 9, 10, 6, 2)]],
];
const EYES = [
  pair(4, 20.5, 1.8),
  box(14.5, 19.3, 11, 2.4, 1.2),
  'M13.7 22l2.3-3.5l2.3 3.5zM21.7 22l2.3-3.5l2.3 3.5z',
];

export const ROBOTS = AERIALS.flatMap((aerial) =>
  EYES.flatMap((eyes) =>
    [3, 8].map((corner) => [
      ...aerial,
      ['shade', box(6.5, 18, 27, 8, 2)],
      ['light', box(9, 13, 22, 18, corner)],
      ['dark', box(12, 16.5, 16, 8, 4) + box(16.5, 26.7, 7, 1.5, 0.7)],
      ['teal', eyes],
    ]),
  ),
);
