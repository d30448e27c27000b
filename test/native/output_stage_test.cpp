#include "output/output_stage.h"

#include <limits>

#include "engine_fixture.h"
#include "test_runner.h"

namespace siang::test {
namespace {

float process_constant(float sample) {
  OutputStage stage;
  stage.prepare(kSampleRate);
  StereoBlock block{};
  block.right.fill(sample);
  stage.process(block, 0);
  return block.right.back();
}

TEST(output_stage_is_transparent_below_the_knee) {
  EXPECT_THAT(process_constant(-0.89f), ==, -0.89f);
}

TEST(output_stage_rises_monotonically_to_full_scale) {
  float previous_output = 0;
  for (const float sample : {0.9f, 0.91f, 1.0f, 2.0f, 100.0f, 1e30f}) {
    const float output = process_constant(sample);

    EXPECT_THAT(output, >, previous_output);
    EXPECT_THAT(output, <=, 1);
    previous_output = output;
  }
}

TEST(output_stage_silences_a_non_finite_block) {
  EXPECT_THAT(process_constant(std::numeric_limits<float>::quiet_NaN()), ==, 0);
  EXPECT_THAT(process_constant(std::numeric_limits<float>::infinity()), ==, 0);
}

}  // namespace
}  // namespace siang::test
