#include <cfenv>

#include "control/engine.h"
#include "engine_fixture.h"
#include "test_runner.h"

namespace siang::test {
namespace {

constexpr int kSilenceSeconds = 120;

// Plays one note, then renders until the engine is idle. The engine sets no flush-to-zero mode, so
// a state that decays into the subnormal range raises the underflow flag.
void expect_clean_decay(const ParameterValues& patch, const std::string& description) {
  const EnginePointer engine = create_prepared_engine();
  load_patch(engine.get(), patch);
  siang_engine_send_note(engine.get(), 0, 60, 127);
  render_samples(engine.get(), kSampleRate / 4);
  siang_engine_send_note(engine.get(), 0, 60, 0);

  int underflow_block_count = 0;
  int block_index = 0;
  StereoBlock block;
  do {
    std::feclearexcept(FE_UNDERFLOW);
    siang_engine_render(engine.get(), block.left.data(), block.right.data(), kBlockFrameCount);
    underflow_block_count += std::fetestexcept(FE_UNDERFLOW) != 0;
  } while (!engine->performer.is_idle() &&
           ++block_index < kSilenceSeconds * kSampleRate / kBlockFrameCount);

  if (!engine->performer.is_idle()) {
    report_failure(__FILE__, __LINE__, description + " is not idle after 120 s of silence");
  }
  if (underflow_block_count > 0) {
    report_failure(__FILE__, __LINE__,
                   description + " underflows in " + std::to_string(underflow_block_count) +
                       " of " + std::to_string(block_index) + " blocks");
  }
}

TEST(every_model_decays_to_idle_without_subnormal_numbers) {
  for (int model = 0; model < kModelTypeCount; ++model) {
    for (const float drive : {0.0f, 0.5f}) {
      ParameterValues patch = create_patch(model, static_cast<int>(EffectType::kNone));
      patch[parameter::kAmpEnvRelease] = 5000;
      patch[parameter::kCutoff] = 2000;
      patch[parameter::kDrive] = drive;
      expect_clean_decay(patch,
                         "model " + std::to_string(model) + " at drive " + std::to_string(drive));
    }
  }
}

TEST(every_effect_decays_to_idle_without_subnormal_numbers) {
  for (int effect = 0; effect < kEffectTypeCount; ++effect) {
    expect_clean_decay(create_patch(0, effect), "effect " + std::to_string(effect));
  }
}

TEST(reverb_into_delay_decays_to_idle_without_subnormal_numbers) {
  ParameterValues patch = create_patch(0, static_cast<int>(EffectType::kDelay));
  patch[parameter::kFx0Type] = static_cast<float>(EffectType::kReverb);
  expect_clean_decay(patch, "Reverb into Delay");
}

}  // namespace
}  // namespace siang::test
