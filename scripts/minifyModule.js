const minifyWithTerser = require('metro-minify-terser');

/** In order of frequency in JavaScript. */
const LETTERS = 'etnroiasculfdhpmvgybwxkjqzETNROIASCULFDHPMVGYBWXKJQZ';

function getIdentifier(index) {
  const quotient = Math.floor(index / LETTERS.length);
  return LETTERS[index % LETTERS.length] + (quotient > 0 ? getIdentifier(quotient - 1) : '');
}

/**
 * Metro's minifier, with the same sequence of short names in every module, which compresses better
 * than Terser's choice for each one. `minifierConfig` cannot pass a function to Metro's workers.
 */
module.exports = function minifyModule({ config, ...options }) {
  const mangle = { ...config.mangle, nth_identifier: { get: getIdentifier } };
  return minifyWithTerser({ ...options, config: { ...config, mangle } });
};
