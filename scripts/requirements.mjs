// @ts-check

/** @typedef {{ packages: Record<string, { version?: string, optional?: boolean }> }} Lock */

/**
 * Reads the two forms that `engines.node` uses: `^x.y.z` and `>=x.y.z`, joined by `||`.
 * @param {string} version
 * @param {string} range
 */
export function nodeSatisfies(version, range) {
  return range.split(' || ').some((choice) => {
    const lowest = choice.replace(/^\D+/, '');
    const isNewEnough = version.localeCompare(lowest, 'en', { numeric: true }) >= 0;
    return isNewEnough && (choice.startsWith('>=') || parseInt(version) === parseInt(lowest));
  });
}

/**
 * Optional packages are mostly builds for other systems, so those may be absent.
 * @param {Lock} locked
 * @param {Lock} installed
 */
export function isInstalled(locked, installed) {
  return Object.entries(locked.packages)
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) => {
      const found = installed.packages[path];
      return found ? found.version === version : optional === true;
    });
}
