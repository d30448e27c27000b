// Writes the engine's C++ view of the parameter table. With --check, fails if that file is stale.
import { readFileSync, writeFileSync } from 'node:fs';

import { DIVISION_DENOMINATORS } from '../src/constants/divisions.js';
import { EFFECT_SLOT_COUNT } from '../src/constants/effects.js';
import { PARAMETERS, PATCH_PARAMETERS } from '../src/constants/parameters.js';
import { THAI_TUNING_OFFSETS_CENTS } from '../src/constants/tunings.js';
import { getParameter, toEngineValue } from '../src/domain/parameterValue.js';

const HEADER_URL = new URL('../modules/synth-engine/cpp/generated/parameters.h', import.meta.url);

const ENUM_PATHS = {
  ModelType: 'model',
  FilterType: 'filterType',
  LfoShape: 'lfoShape',
  LfoTarget: 'lfoTarget',
  EffectType: 'fx.0.type',
  ArpeggiatorMode: 'arpeggiator.mode',
  TuningSystem: 'tuning.system',
};

/** `ampEnv.attack` becomes `kAmpEnvAttack`, and `FM FB` becomes `kFmFb`. */
function toConstantName(text) {
  const words = text.replace('&', ' and ').match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+/g);
  return `k${words.map((word) => word[0].toUpperCase() + word.slice(1).toLowerCase()).join('')}`;
}

function formatFloat(value) {
  return Number.isInteger(value) ? `${value}.0f` : `${value}f`;
}

function formatEnum([typeName, path]) {
  const { options } = getParameter(path);
  return `enum class ${typeName} { ${options.map(toConstantName).join(', ')} };
inline constexpr int k${typeName}Count = ${options.length};`;
}

function formatParameterInfo(parameter) {
  const { path, name, address, kind, curve, unit, min, max, curveOffset = 0 } = parameter;
  const { steps = [], options = [], isAutomatable, defaultValue } = parameter;
  const numbers = [min, max, toEngineValue(parameter, defaultValue), curveOffset];
  const fields = [
    ...[path, name, unit, options.join('\n')].map((text) => JSON.stringify(text)),
    address,
    `ParameterCurve::${toConstantName(curve)}`,
    ...numbers.map(formatFloat),
    kind !== 'number',
    isAutomatable,
    steps.length,
    `{${steps.join(', ')}}`,
  ];
  return `    {${fields.join(', ')}},`;
}

function formatHeader() {
  const slotStride = getParameter('fx.1.type').index - getParameter('fx.0.type').index;
  const maxStepCount = Math.max(...PARAMETERS.map(({ steps = [] }) => steps.length));
  return `// Generated from src/constants/parameters.js by \`npm run generate\`. Do not edit.
// clang-format off
#pragma once

#include <array>
#include <cstdint>

namespace siang {

inline constexpr int kParameterCount = ${PARAMETERS.length};
// Indices below this count form a patch; the rest are performance settings.
inline constexpr int kPatchParameterCount = ${PATCH_PARAMETERS.length};
inline constexpr int kEffectSlotCount = ${EFFECT_SLOT_COUNT};
// Index distance between one parameter of a slot and the same parameter of the next slot.
inline constexpr int kEffectSlotStride = ${slotStride};

// Notes per whole note, indexed by the value of a division enum.
inline constexpr std::array kDivisionDenominators = {${Object.values(DIVISION_DENOMINATORS).join(', ')}};
inline constexpr std::array kThaiTuningOffsetsCents = {${THAI_TUNING_OFFSETS_CENTS.map(formatFloat).join(', ')}};

${Object.entries(ENUM_PATHS).map(formatEnum).join('\n\n')}

namespace parameter {
enum Index : int {
${PARAMETERS.map(({ path }) => `  ${toConstantName(path)},`).join('\n')}
};
}  // namespace parameter

enum class ParameterCurve { kLinear, kLogarithmic, kStepped };

struct ParameterInfo {
  const char* path;
  const char* name;
  const char* unit;
  const char* option_names;  // Newline-separated; empty unless the parameter is an enum.
  uint32_t address;
  ParameterCurve curve;
  float min;
  float max;
  float default_value;
  float curve_offset;
  bool is_discrete;
  bool is_automatable;
  int step_count;
  std::array<uint8_t, ${maxStepCount}> steps;
};

inline constexpr std::array<ParameterInfo, kParameterCount> kParameters = {{
${PARAMETERS.map(formatParameterInfo).join('\n')}
}};

}  // namespace siang
`;
}

if (!process.argv.includes('--check')) {
  writeFileSync(HEADER_URL, formatHeader());
} else if (readFileSync(HEADER_URL, 'utf8') !== formatHeader()) {
  console.error('generated/parameters.h differs from the parameter table: run `npm run generate`.');
  process.exitCode = 1;
}
