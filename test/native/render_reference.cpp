// Writes a fixed performance of every model and effect to standard output, as raw floats.
#include <cstdio>

#include "engine_fixture.h"

using namespace siang;
using namespace siang::test;

int main() {
  for (int model = 0; model < kModelTypeCount; ++model) {
    const EnginePointer engine = create_prepared_engine();
    ParameterValues patch = create_patch(model, model % kEffectTypeCount);
    patch[parameter::kEdit2] = 0.4f;
    patch[parameter::kCutoff] = 3000;
    patch[parameter::kResonance] = 0.3f;
    patch[parameter::kDrive] = 0.2f;
    patch[parameter::kLfoDepth] = 0.2f;
    load_patch(engine.get(), patch);
    for (const int note : {45, 64, 81}) {
      siang_engine_send_note(engine.get(), 0, note, 100);
      const Samples left = render_samples(engine.get(), kSampleRate / 10);
      std::fwrite(left.data(), sizeof(float), left.size(), stdout);
    }
  }
}
