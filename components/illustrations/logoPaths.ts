/** The door with a tick, on a 24 x 24 grid. `npm run icons` draws the app icons from it too. */
export const LOGO_PATHS = [
  'M6 21V4.2A1.2 1.2 0 0 1 7.2 3h9.6A1.2 1.2 0 0 1 18 4.2V21',
  'M3.5 21h17',
  'M9.2 12.2l2.1 2.1 3.7-4.3',
];
