#include "engine_fixture.h"
#include "test_runner.h"

namespace siang::test {
namespace {

constexpr int kReleaseFrameCount = kSampleRate / 2;

void send_to_port(const EnginePointer& engine, int port, Message message, double time_seconds = 0) {
  siang_engine_send_port_bytes(engine.get(), port, message.data(), message.size(), time_seconds);
}

int count_held_voices(const EnginePointer& engine) {
  render_samples(engine.get(), 64);
  render_samples(engine.get(), kReleaseFrameCount);
  return get_voice_count(engine.get());
}

TEST(timestamped_port_message_keeps_its_position_within_the_buffer) {
  const EnginePointer engine = create_prepared_engine();
  send_to_port(engine, siang_engine_open_midi_port(engine.get()), create_note_on(69), 99.995);

  siang_engine_set_render_time(engine.get(), 100);

  EXPECT(has_onsets_at(render_samples(engine.get(), 480), {240}));
}

TEST(port_message_older_than_the_buffer_starts_with_it) {
  const EnginePointer engine = create_prepared_engine();
  send_to_port(engine, siang_engine_open_midi_port(engine.get()), create_note_on(69), 3);

  siang_engine_set_render_time(engine.get(), 100);

  EXPECT(has_onsets_at(render_samples(engine.get(), 480), {0}));
}

TEST(port_message_from_the_future_does_not_block_the_queue) {
  const EnginePointer engine = create_prepared_engine();
  send_to_port(engine, siang_engine_open_midi_port(engine.get()), create_note_on(69), 1e12);

  siang_engine_set_render_time(engine.get(), 100);
  render_samples(engine.get(), 480);

  EXPECT_THAT(get_voice_count(engine.get()), ==, 1);
}

TEST(closing_a_port_releases_only_its_notes_and_pedal) {
  const EnginePointer engine = create_prepared_engine();
  const int closed_port = siang_engine_open_midi_port(engine.get());
  for (const Message message :
       {Message{0xB0, 64, 127}, create_note_on(60), create_note_off(60), create_note_on(62)}) {
    send_to_port(engine, closed_port, message);
  }
  send_to_port(engine, siang_engine_open_midi_port(engine.get()), create_note_on(67));
  EXPECT_THAT(count_held_voices(engine), ==, 3);

  siang_engine_close_midi_port(engine.get(), closed_port);

  EXPECT_THAT(count_held_voices(engine), ==, 1);
}

TEST(reopened_port_plays_only_what_the_new_device_sends) {
  const EnginePointer engine = create_prepared_engine();
  const int port = siang_engine_open_midi_port(engine.get());
  send_to_port(engine, port, create_note_on(60));
  siang_engine_close_midi_port(engine.get(), port);
  send_to_port(engine, port, create_note_on(62));

  EXPECT_THAT(siang_engine_open_midi_port(engine.get()), ==, port);
  send_to_port(engine, port, create_note_on(64));

  EXPECT_THAT(count_held_voices(engine), ==, 1);
}

TEST(seventeenth_port_is_refused) {
  const EnginePointer engine = create_prepared_engine();
  for (int port = 0; port < 16; ++port) {
    siang_engine_open_midi_port(engine.get());
  }

  EXPECT_THAT(siang_engine_open_midi_port(engine.get()), ==, -1);
}

TEST(port_overflow_releases_only_the_notes_of_that_port) {
  const EnginePointer engine = create_prepared_engine();
  const int port = siang_engine_open_midi_port(engine.get());
  siang_engine_send_note(engine.get(), 0, 48, 100);

  for (int index = 0; index < 2000; ++index) {
    send_to_port(engine, port, create_note_on(60));
  }
  send_to_port(engine, port, create_note_off(60));

  EXPECT_THAT(count_held_voices(engine), ==, 1);
}

TEST(universal_packets_of_other_types_are_skipped_whole) {
  const EnginePointer engine = create_prepared_engine();
  // A clock, a system exclusive packet whose second word looks like a note-on, and a note-on.
  const uint32_t words[] = {0x10F80000, 0x30060102, 0x20903C64, 0x20904064};

  siang_engine_send_port_words(engine.get(), siang_engine_open_midi_port(engine.get()), words, 4,
                               0);

  EXPECT_THAT(count_held_voices(engine), ==, 1);
}

TEST(interleaved_output_equals_planar_output) {
  constexpr int kFrameCount = 500;
  const EnginePointer planar_engine = create_prepared_engine();
  const EnginePointer interleaved_engine = create_prepared_engine();
  for (SiangEngine* engine : {planar_engine.get(), interleaved_engine.get()}) {
    siang_engine_set_parameter(engine, parameter::kWidth, 1);
    siang_engine_send_note(engine, 0, 60, 100);
  }
  Samples left(kFrameCount), right(kFrameCount), interleaved(2 * kFrameCount), expected;

  siang_engine_render(planar_engine.get(), left.data(), right.data(), kFrameCount);
  siang_engine_render_interleaved(interleaved_engine.get(), interleaved.data(), kFrameCount);

  for (int frame = 0; frame < kFrameCount; ++frame) {
    expected.insert(expected.end(), {left[frame], right[frame]});
  }
  EXPECT(left != right);
  EXPECT(interleaved == expected);
}

}  // namespace
}  // namespace siang::test
