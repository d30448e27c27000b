#pragma once

#include <functional>
#include <string>
#include <vector>

#include "engine_fixture.h"

namespace siang::test {

inline constexpr char kFactoryMenu[] =
    "siang-menu 1\n"
    "preset init-id\nname Init\ntitle Init\n"
    "preset bass-id\nname Bass\ntitle Bass\nvalue cutoff 300\n";
inline constexpr char kUserMenu[] =
    "siang-menu 1\n"
    "preset pad-id\nname My Pad\ntitle User: My Pad\nvalue cutoff 1200\nvalue model 1\n";

inline uint32_t get_address(int index) { return kParameters[index].address; }

inline std::string take_text(char* text) {
  const std::string copy = text;
  siang_free_text(text);
  return copy;
}

// Drives the host layer as an audio unit does.
class TestHost {
 public:
  struct Event {
    int frame;
    std::function<void(SiangHost*, int frame_offset)> send;
  };

  static Event create_midi_event(int frame, Message message) {
    return {frame, [message](SiangHost* host, int frame_offset) {
              siang_host_render_midi_bytes(host, frame_offset, message.data(), message.size());
            }};
  }

  static Event create_parameter_event(int frame, int index, float value, int ramp_frame_count = 0) {
    return {frame, [=](SiangHost* host, int frame_offset) {
              siang_host_render_parameter(host, frame_offset, get_address(index), value,
                                          ramp_frame_count);
            }};
  }

  TestHost() { siang_host_set_menu(get(), kFactoryMenu, kUserMenu); }

  SiangHost* get() const { return host_.get(); }
  SiangEngine* get_engine() const { return siang_host_get_engine(get()); }
  void prepare() { siang_engine_prepare(get_engine(), kSampleRate); }

  void set_value(int index, float value) {
    siang_host_set_parameter(get(), get_address(index), value);
  }
  float get_value(int index) const { return siang_host_get_parameter(get(), get_address(index)); }
  std::string get_state() const { return take_text(siang_host_copy_state(get())); }
  bool set_state(const std::string& state) { return siang_host_set_state(get(), state.c_str()); }
  std::string get_current_title() const {
    return take_text(siang_host_copy_current_preset_title(get()));
  }

  // Returns the left channel. `events` is in time order.
  Samples render(int frame_count, const std::vector<Event>& events = {}) {
    Samples left(frame_count);
    Samples right(frame_count);
    auto event = events.begin();
    for (int start = 0; start < frame_count; start += buffer_frame_count) {
      const int count = std::min(buffer_frame_count, frame_count - start);
      siang_host_begin_render(get(), &left[start], &right[start], count, tempo_bpm, beat_position,
                              is_playing);
      for (; event != events.end() && event->frame < start + count; ++event) {
        event->send(get(), event->frame - start);
      }
      siang_host_end_render(get());
      if (is_playing) {
        beat_position =
            std::fmod(beat_position + count * tempo_bpm / 60 / kSampleRate, loop_beat_count);
      }
    }
    return left;
  }

  Samples play_chord() {
    return render(9600, {create_midi_event(10, create_note_on(57)),
                         create_midi_event(300, create_note_on(64))});
  }

  int buffer_frame_count = 512;
  double tempo_bpm = 0;
  double beat_position = 0;
  double loop_beat_count = 1e6;
  bool is_playing = false;

 private:
  std::unique_ptr<SiangHost, decltype(&siang_host_destroy)> host_{siang_host_create(),
                                                                  siang_host_destroy};
};

}  // namespace siang::test
