#pragma once

#include <algorithm>
#include <array>
#include <cmath>
#include <memory>
#include <vector>

#include "control/parameter_store.h"
#include "siang_engine.h"

namespace siang::test {

inline constexpr int kSampleRate = 48000;

using Samples = std::vector<float>;
using Message = std::array<uint8_t, 3>;
using EnginePointer = std::unique_ptr<SiangEngine, decltype(&siang_engine_destroy)>;

inline Message create_note_on(uint8_t note) { return {0x90, note, 100}; }
inline Message create_note_off(uint8_t note) { return {0x80, note, 0}; }

inline EnginePointer create_prepared_engine(double sample_rate = kSampleRate) {
  EnginePointer engine(siang_engine_create(), siang_engine_destroy);
  siang_engine_prepare(engine.get(), sample_rate);
  return engine;
}

// Returns the left channel.
inline Samples render_samples(SiangEngine* engine, int frame_count) {
  Samples left(frame_count);
  Samples right(frame_count);
  siang_engine_render(engine, left.data(), right.data(), frame_count);
  return left;
}

// Returns Init with one model, and one effect in all three slots.
inline ParameterValues create_patch(int model, int effect) {
  ParameterValues values = get_default_values();
  values[parameter::kModel] = model;
  for (int slot = 0; slot < kEffectSlotCount; ++slot) {
    values[parameter::kFx0Type + slot * kEffectSlotStride] = effect;
    values[parameter::kFx0Mix + slot * kEffectSlotStride] = 0.4f;
  }
  return values;
}

inline void load_patch(SiangEngine* engine, const ParameterValues& values) {
  siang_engine_load_patch(engine, values.data(), kPatchParameterCount);
}

inline int get_voice_count(const SiangEngine* engine) {
  std::array<float, 5> meter{};
  siang_engine_read_meter(engine, meter.data(), meter.size());
  return static_cast<int>(meter[3]);
}

inline float get_peak(const Samples& samples) {
  float peak = 0;
  for (const float sample : samples) {
    peak = std::max(peak, std::abs(sample));
  }
  return peak;
}

// Returns the first audible frame of each sound that follows silence, less the engine's latency.
inline std::vector<int> find_onsets(const Samples& samples) {
  constexpr int kMinGapFrameCount = 100;
  std::vector<int> onsets;
  int last_audible_frame = -kMinGapFrameCount;
  for (int frame = 0; frame < static_cast<int>(samples.size()); ++frame) {
    if (samples[frame] == 0) {
      continue;
    }
    if (frame - last_audible_frame >= kMinGapFrameCount) {
      onsets.push_back(frame - siang_get_latency_frame_count());
    }
    last_audible_frame = frame;
  }
  return onsets;
}

// A saw starts at zero, so the first sample of a note may be silent.
inline bool has_onsets_at(const Samples& samples, const std::vector<int>& expected_frames) {
  const std::vector<int> onsets = find_onsets(samples);
  return std::equal(
      onsets.begin(), onsets.end(), expected_frames.begin(), expected_frames.end(),
      [](int onset, int expected) { return onset == expected || onset == expected + 1; });
}

}  // namespace siang::test
