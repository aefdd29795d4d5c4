// "Tam" is Thai for follow: one rising line, and a second that follows it. On a 100-point square.
export const LOGO = {
  lines: [
    { path: 'M22 55L40 37L53 47L73 27', color: 'text' },
    { path: 'M26 74L42 58L55 68L74 49', color: 'teal' },
  ],
  stroke: { fill: 'none', strokeWidth: 8, strokeLinecap: 'round', strokeLinejoin: 'round' },
  dot: { cx: 74, cy: 26, r: 7.5 },
};
