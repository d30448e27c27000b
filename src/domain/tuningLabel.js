import { getParameter } from './parameterValue.js';

export function formatReferencePitch(referenceHz) {
  return `${Number(referenceHz.toFixed(1))} Hz`;
}

/** Returns how `tuning` differs from Standard at 440 Hz, or an empty string if it does not. */
export function getTuningLabel({ system, referenceHz }) {
  const isDefaultReference = referenceHz === getParameter('tuning.referenceHz').defaultValue;
  const differences = [
    system !== 'Standard' && `${system} tuning`,
    !isDefaultReference && formatReferencePitch(referenceHz),
  ];
  return differences.filter(Boolean).join(' · ');
}
