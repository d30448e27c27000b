// The tests named "concurrent" also run under ThreadSanitizer.
#include <atomic>
#include <functional>
#include <random>
#include <thread>

#include "test_host.h"
#include "test_runner.h"

namespace siang::test {
namespace {

using Step = std::function<void(std::minstd_rand&)>;

// Repeats each of `steps` on its own thread for as long as `run_main` runs.
void run_alongside(const std::vector<Step>& steps, const std::function<void()>& run_main) {
  std::atomic<bool> is_running = true;
  std::atomic<size_t> started_count = 0;
  std::vector<std::thread> threads;
  for (const Step& step : steps) {
    threads.emplace_back([&, seed = threads.size() + 1] {
      std::minstd_rand random(seed);
      ++started_count;
      do {
        step(random);
        std::this_thread::yield();
      } while (is_running);
    });
  }
  while (started_count < steps.size()) {
    std::this_thread::yield();
  }
  run_main();
  is_running = false;
  for (std::thread& thread : threads) {
    thread.join();
  }
}

void send_script_calls(SiangEngine* engine, std::minstd_rand& random) {
  siang_engine_send_note(engine, 0, 48 + random() % 24, random() % 2 * 100);
  siang_engine_set_parameter(engine, random() % kParameterCount, random() % 100 / 10.0f);
  if (random() % 20 == 0) {
    load_patch(engine, create_patch(random() % kModelTypeCount, random() % kEffectTypeCount));
    const int32_t mapping[] = {static_cast<int32_t>(random() % kPatchParameterCount), 1, 74};
    siang_engine_set_midi_mappings(engine, mapping, 3);
    siang_engine_set_midi_learn_active(engine, random() % 4 == 0);
  }
}

void connect_and_play_device(SiangEngine* engine, std::minstd_rand& random) {
  const int port = siang_engine_open_midi_port(engine);
  for (int index = 0; index < 20; ++index) {
    const uint8_t value = random() % 128;
    const uint8_t bytes[] = {0x90, value, 100, 0xB0, 74, value, 64, value, 0xE0, 0, value};
    siang_engine_send_port_bytes(engine, port, bytes, sizeof bytes, 0);
    std::this_thread::yield();
  }
  siang_engine_close_midi_port(engine, port);
}

void read_snapshots(const SiangEngine* engine) {
  Samples status(9 + 128 + 3 * kParameterCount);
  siang_engine_read_status(engine, status.data(), status.size());
  Samples scope(256);
  siang_engine_read_scope(engine, scope.data(), scope.size());
  EXPECT_THAT(get_peak(scope), <=, 1);
  EXPECT_THAT(get_voice_count(engine), <=, 16);
}

void send_host_calls(TestHost& host, std::minstd_rand& random) {
  host.set_value(parameter::kCutoff, 100 + random() % 5000);
  host.set_state(host.get_state());
  siang_host_select_preset(host.get(), random() % 3, nullptr);
  siang_host_poll_changes(host.get());
  SiangParameterEvent event;
  siang_host_take_parameter_event(host.get(), &event);
}

TEST(concurrent_producers_leave_no_stuck_note) {
  TestHost host;
  SiangEngine* engine = host.get_engine();
  const Step play_device = [&](auto& random) { connect_and_play_device(engine, random); };

  run_alongside({[&](auto& random) { send_script_calls(engine, random); }, play_device, play_device,
                 [&](auto&) { read_snapshots(engine); },
                 [&](auto& random) { send_host_calls(host, random); }},
                [&] {
                  for (const double sample_rate : {48000, 44100}) {
                    siang_engine_prepare(engine, sample_rate);
                    for (int cycle = 0; cycle < 300; ++cycle) {
                      host.render(128);
                      std::this_thread::yield();
                    }
                  }
                });

  host.render(128);
  siang_engine_release_source(engine, 0);
  host.set_value(parameter::kIsLatchEnabled, 0);
  host.set_value(parameter::kAmpEnvRelease, 0);
  host.render(kSampleRate / 4);
  EXPECT_THAT(get_voice_count(engine), ==, 0);
}

TEST(concurrent_patch_loads_never_appear_half_applied) {
  ParameterStore store;
  std::array<ParameterValues, 2> patches;
  for (int index = 0; index < kParameterCount; ++index) {
    patches[0][index] = kParameters[index].min;
    patches[1][index] = kParameters[index].max;
  }
  store.load_values(patches[0].data(), kParameterCount);
  const Step load = [&](auto& random) {
    store.load_values(patches[random() % 2].data(), kParameterCount);
  };

  run_alongside({load, load}, [&] {
    ParameterValues values;
    ParameterStore::ReadState state;
    for (int read_count = 0; read_count < 300;) {
      if (store.read_changed_values(values, state)) {
        ++read_count;
        EXPECT(values == patches[0] || values == patches[1]);
      } else {
        std::this_thread::yield();
      }
    }
  });
}

TEST(eight_concurrent_instances_sound_as_each_does_alone) {
  constexpr int kInstanceCount = 8;
  const auto play_instance = [](int index) {
    TestHost host;
    load_patch(host.get_engine(), create_patch(2 * index + 1, index + 1));
    host.prepare();
    return host.play_chord();
  };
  std::array<Samples, kInstanceCount> outputs;
  std::vector<std::thread> threads;

  for (int index = 0; index < kInstanceCount; ++index) {
    threads.emplace_back([&, index] { outputs[index] = play_instance(index); });
  }

  for (int index = 0; index < kInstanceCount; ++index) {
    threads[index].join();
    EXPECT_THAT(get_peak(outputs[index]), >, 0);
    EXPECT(outputs[index] == play_instance(index));
  }
}

}  // namespace
}  // namespace siang::test
