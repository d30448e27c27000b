#include <limits>

#include "test_host.h"
#include "test_runner.h"

namespace siang::test {
namespace {

// Short notes on sixteenths: 6,000 frames apart at 120 BPM.
void prepare_arpeggiator(TestHost& host, double tempo_bpm) {
  host.set_value(parameter::kAmpEnvAttack, 0);
  host.set_value(parameter::kAmpEnvRelease, 0);
  host.set_value(parameter::kArpeggiatorIsEnabled, 1);
  host.set_value(parameter::kArpeggiatorGateRatio, 0.1f);
  host.tempo_bpm = tempo_bpm;
  host.prepare();
}

Samples hold_note(TestHost& host, int frame_count) {
  return host.render(frame_count, {TestHost::create_midi_event(0, create_note_on(60))});
}

TEST(host_note_starts_on_its_own_sample_plus_the_latency) {
  for (const int frame : {0, 1, 31, 511, 512, 777}) {
    TestHost host;
    host.prepare();

    const Samples left =
        host.render(2048, {TestHost::create_midi_event(frame, create_note_on(69))});

    EXPECT(has_onsets_at(left, {frame}));
  }
}

TEST(host_note_can_be_a_universal_midi_packet) {
  TestHost host;
  host.prepare();
  const auto send_words = [](SiangHost* raw_host, int frame_offset) {
    const uint32_t word = 0x20904564;
    siang_host_render_midi_words(raw_host, frame_offset, &word, 1);
  };

  EXPECT(has_onsets_at(host.render(1024, {{200, send_words}}), {200}));
}

TEST(late_host_event_starts_with_the_buffer) {
  TestHost host;
  host.prepare();

  EXPECT(has_onsets_at(host.render(512, {TestHost::create_midi_event(-300, create_note_on(69))}),
                       {0}));
}

TEST(host_render_before_prepare_is_silent) {
  TestHost host;

  EXPECT_THAT(get_peak(host.play_chord()), ==, 0);
}

TEST(host_reset_ends_old_notes_but_not_those_of_the_next_cycle) {
  TestHost host;
  host.prepare();
  host.play_chord();

  siang_engine_reset(host.get_engine());
  hold_note(host, 2048);

  EXPECT_THAT(get_voice_count(host.get_engine()), ==, 1);
}

TEST(host_note_does_not_outlast_a_new_prepare) {
  TestHost host;
  host.prepare();
  host.play_chord();

  host.prepare();

  EXPECT_THAT(get_peak(host.render(2048)), ==, 0);
}

TEST(parameter_ramp_runs_linearly_across_buffers) {
  TestHost host;
  host.prepare();

  host.render(1100, {TestHost::create_parameter_event(100, parameter::kDrive, 1, 4000)});
  EXPECT_THAT(host.get_value(parameter::kDrive), ==, 0.25f);

  host.render(5000);
  EXPECT_THAT(host.get_value(parameter::kDrive), ==, 1);
}

TEST(parameter_event_cancels_a_running_ramp) {
  TestHost host;
  host.prepare();

  host.render(5000, {TestHost::create_parameter_event(0, parameter::kDrive, 1, 4000),
                     TestHost::create_parameter_event(900, parameter::kDrive, 0.5f)});

  EXPECT_THAT(host.get_value(parameter::kDrive), ==, 0.5f);
}

TEST(preset_cancels_a_running_ramp) {
  TestHost host;
  host.prepare();
  host.render(512, {TestHost::create_parameter_event(0, parameter::kCutoff, 5000, 4000)});

  siang_host_select_preset(host.get(), 1, "Bass");
  host.render(5000);

  EXPECT_THAT(host.get_value(parameter::kCutoff), ==, 300);
}

TEST(automated_output_does_not_depend_on_the_buffer_length) {
  const auto render_sweep = [](int buffer_frame_count) {
    TestHost host;
    host.buffer_frame_count = buffer_frame_count;
    host.prepare();
    return host.render(6000, {TestHost::create_parameter_event(45, parameter::kCutoff, 300, 5000),
                              TestHost::create_midi_event(70, create_note_on(57))});
  };

  EXPECT(render_sweep(37) == render_sweep(4096));
}

TEST(arpeggiator_follows_a_host_tempo_beyond_the_local_range) {
  TestHost host;
  prepare_arpeggiator(host, 360);

  EXPECT(has_onsets_at(hold_note(host, 5000), {0, 2000, 4000}));
}

TEST(arpeggiator_waits_for_the_grid_of_a_running_transport) {
  TestHost host;
  prepare_arpeggiator(host, 120);
  host.is_playing = true;
  host.beat_position = 8.125;

  EXPECT(has_onsets_at(hold_note(host, 12000), {3000, 9000}));
}

TEST(arpeggiator_plays_no_step_for_a_note_that_ends_on_it) {
  TestHost host;
  prepare_arpeggiator(host, 133.3);
  host.is_playing = true;

  // The third step falls at frame 10,802.7, which the host rounds up.
  const Samples left =
      host.render(12000, {TestHost::create_midi_event(0, create_note_on(60)),
                          TestHost::create_midi_event(10803, create_note_off(60))});

  EXPECT_THAT(find_onsets(left).size(), ==, 2u);
}

TEST(arpeggiator_plays_at_once_a_key_pressed_just_after_a_step) {
  TestHost host;
  prepare_arpeggiator(host, 120);
  host.is_playing = true;
  host.beat_position = 8.025;

  EXPECT(has_onsets_at(hold_note(host, 7000), {0, 5400}));
}

TEST(arpeggiator_plays_each_step_once_when_a_loop_wraps_inside_a_buffer) {
  TestHost host;
  prepare_arpeggiator(host, 120);
  host.is_playing = true;
  host.loop_beat_count = 0.5;
  host.buffer_frame_count = 2200;

  EXPECT(has_onsets_at(hold_note(host, 29000), {0, 6000, 12000, 18000, 24000}));
}

TEST(arpeggiator_moves_to_the_new_grid_after_a_jump) {
  TestHost host;
  prepare_arpeggiator(host, 120);
  host.is_playing = true;
  hold_note(host, 4000);

  host.beat_position = 31.875;

  EXPECT(has_onsets_at(host.render(10000), {3000, 9000}));
}

TEST(invalid_host_tempo_and_position_are_harmless) {
  constexpr double kInfinity = std::numeric_limits<double>::infinity();
  for (const double value : {kInfinity, -kInfinity, std::nan(""), 1e300, 1e-300, -5.0}) {
    TestHost host;
    prepare_arpeggiator(host, value);
    host.is_playing = true;
    host.beat_position = value;

    EXPECT_THAT(get_peak(hold_note(host, 8000)), >, 0.05f);
  }
}

}  // namespace
}  // namespace siang::test
