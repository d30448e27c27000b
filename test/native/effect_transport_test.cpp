// Drives the effect chain with a host's beat positions, which the JavaScript renderer cannot
// supply.

#include "effects/effect_chain.h"
#include "engine_fixture.h"
#include "test_runner.h"

namespace siang::test {
namespace {

// A constant input makes the output equal to the gain of the effect.
class TransportFixture {
 public:
  explicit TransportFixture(EffectType type) {
    context.parameters = get_default_values();
    context.parameters[parameter::kFx0Type] = static_cast<float>(type);
    context.parameters[parameter::kFx0Mix] = 1;
    context.parameters[parameter::kFx0RepeatGateRatio] = 0.5f;
    context.parameters[parameter::kFx0TremoloIsTempoSynced] = 1;
    context.parameters[parameter::kFx0TremoloDivisionDenominator] = 16;
    context.parameters[parameter::kFx0TremoloModulationDepth] = 1;
    context.parameters[parameter::kFx0TremoloWaveShape] = 1;
    context.tempo_bpm = 120;
    chain_.prepare(kSampleRate);
  }

  void jump_to(double beat_position) {
    context.beat_position = beat_position;
    context.has_beat_position_jumped = true;
  }

  // Appends to `output`.
  void render(int frame_count, float input = 1) {
    for (int frame = 0; frame < frame_count; frame += kBlockFrameCount) {
      StereoBlock block;
      block.left.fill(input);
      block.right.fill(input);
      chain_.process(context, block);
      output.insert(output.end(), block.left.begin(), block.left.end());
      context.beat_position += kBlockFrameCount * context.tempo_bpm / (60.0 * kSampleRate);
      context.has_beat_position_jumped = false;
    }
  }

  BlockContext context{};
  Samples output;

 private:
  EffectChain chain_;
};

constexpr int kSixteenthFrameCount = 6000;
constexpr std::array kGatingEffectTypes = {EffectType::kRepeat, EffectType::kTremolo};

TEST(synced_effects_open_on_the_grid_after_a_jump) {
  for (const EffectType type : kGatingEffectTypes) {
    TransportFixture fixture(type);
    fixture.render(8000);
    // A fifth of the way into a sixteenth note.
    fixture.jump_to(17.3);
    fixture.render(32000);

    // Repeat passes the rest of the interrupted sixteenth note ungated.
    for (int index = 1; index < 4; ++index) {
      const int grid_frame = 8000 + 4800 + index * kSixteenthFrameCount;
      EXPECT_THAT(fixture.output[grid_frame - 200], <, 0.05f);
      EXPECT_THAT(fixture.output[grid_frame + 200], >, 0.95f);
    }
  }
}

TEST(synced_effects_fade_across_any_jump) {
  for (const EffectType type : kGatingEffectTypes) {
    TransportFixture fixture(type);
    for (int index = 0; index < 200; ++index) {
      fixture.render(64 + 977 * index % 14000);
      fixture.jump_to(std::fmod(index * 1.618, 9.0) - 1.0);
    }

    float largest_step = 0;
    for (size_t frame = 1; frame < fixture.output.size(); ++frame) {
      largest_step =
          std::max(largest_step, std::abs(fixture.output[frame] - fixture.output[frame - 1]));
    }
    EXPECT_THAT(largest_step, <, 1.0f / 100);
  }
}

TEST(repeat_keeps_its_slice_when_the_host_corrects_its_position_backward) {
  TransportFixture fixture(EffectType::kRepeat);
  fixture.render(kSixteenthFrameCount + 16);

  fixture.context.beat_position -= 0.01;
  fixture.render(2 * kSixteenthFrameCount, 0);

  EXPECT_THAT(fixture.output[2 * kSixteenthFrameCount + 1000], ==, 1.0f);
}

TEST(a_synced_delay_longer_than_its_buffer_echoes_after_six_seconds) {
  TransportFixture fixture(EffectType::kDelay);
  fixture.context.tempo_bpm = 1;

  fixture.render(kBlockFrameCount);
  fixture.render(7 * kSampleRate, 0);

  const auto echo = std::find_if(fixture.output.begin(), fixture.output.end(),
                                 [](float sample) { return std::abs(sample) > 0.01f; });
  EXPECT_THAT(echo - fixture.output.begin(), ==, 6 * kSampleRate);
}

}  // namespace
}  // namespace siang::test
