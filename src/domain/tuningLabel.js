import { getParameter } from './parameterValue.js';

/** Returns how `tuning` differs from Standard at 440 Hz, or an empty string if it does not. */
export function getTuningLabel({ system, referenceHz }) {
  const isDefaultReference = referenceHz === getParameter('tuning.referenceHz').defaultValue;
  const differences = [
    system !== 'Standard' && `${system} tuning`,
    !isDefaultReference && `${Number(referenceHz.toFixed(1))} Hz`,
  ];
  return differences.filter(Boolean).join(' · ');
}
