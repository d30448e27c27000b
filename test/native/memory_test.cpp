#include <cstdlib>
#include <new>

#include "test_host.h"
#include "test_runner.h"

namespace {

thread_local size_t allocated_byte_count = 0;
thread_local int heap_call_count = 0;

void* allocate(size_t byte_count, size_t alignment) {
  allocated_byte_count += byte_count;
  ++heap_call_count;
  return std::aligned_alloc(alignment, (byte_count / alignment + 1) * alignment);
}

void deallocate(void* pointer) {
  ++heap_call_count;
  std::free(pointer);
}

}  // namespace

// The array and non-throwing forms call these.
void* operator new(size_t byte_count) { return allocate(byte_count, 16); }
void* operator new(size_t byte_count, std::align_val_t alignment) {
  return allocate(byte_count, static_cast<size_t>(alignment));
}
void operator delete(void* pointer) noexcept { deallocate(pointer); }
void operator delete(void* pointer, size_t) noexcept { deallocate(pointer); }
void operator delete(void* pointer, std::align_val_t) noexcept { deallocate(pointer); }
void operator delete(void* pointer, size_t, std::align_val_t) noexcept { deallocate(pointer); }

namespace siang::test {
namespace {

// One cycle with more notes than voices, controllers, automation and a program change.
void render_busy_cycle(SiangHost* host, Samples& left, Samples& right) {
  siang_host_begin_render(host, left.data(), right.data(), left.size(), 300, 0, true);
  for (uint8_t note = 40; note < 60; ++note) {
    siang_host_render_midi_bytes(host, note, create_note_on(note).data(), 3);
  }
  constexpr uint8_t kControllerBytes[] = {0xB0, 74, 90, 1,    60, 64,   127,
                                          0xE0, 0,  80, 0xD0, 50, 0xC0, 1};
  siang_host_render_midi_bytes(host, 100, kControllerBytes, sizeof kControllerBytes);
  siang_host_render_parameter(host, 150, get_address(parameter::kEdit1), 0.9f, 200);
  siang_host_render_midi_bytes(host, 400, Message{0xB0, 123, 0}.data(), 3);
  siang_host_end_render(host);
}

TEST(rendering_allocates_nothing_for_any_model_or_effect) {
  TestHost host;
  SiangEngine* engine = host.get_engine();
  const int32_t mapping[] = {parameter::kCutoff, 1, 74};
  siang_engine_set_midi_mappings(engine, mapping, 3);
  const int port = siang_engine_open_midi_port(engine);
  host.prepare();
  Samples left(1024);
  Samples right(1024);

  for (int model = 0; model < kModelTypeCount; ++model) {
    for (int effect = 0; effect < kEffectTypeCount; ++effect) {
      load_patch(engine, create_patch(model, effect));
      const int call_count_before = heap_call_count;

      siang_engine_set_parameter(engine, parameter::kArpeggiatorIsEnabled, effect % 3 == 2);
      siang_engine_send_port_bytes(engine, port, create_note_on(70).data(), 3, 0);
      render_busy_cycle(host.get(), left, right);
      siang_engine_release_all_notes(engine);
      siang_engine_send_note(engine, 0, 72, 100);
      siang_engine_render(engine, left.data(), right.data(), left.size());

      EXPECT_THAT(heap_call_count - call_count_before, ==, 0);
      EXPECT_THAT(get_peak(left), >, 0);
    }
  }
}

TEST(one_instance_uses_at_most_24_megabytes_at_48_kilohertz) {
  const size_t byte_count_before = allocated_byte_count;

  TestHost host;
  host.prepare();

  // Temporary allocations count too, so this is an upper bound.
  const double megabyte_count = (allocated_byte_count - byte_count_before) / 1e6;
  EXPECT_THAT(megabyte_count, >, 0.5);
  EXPECT_THAT(megabyte_count, <=, 24);
}

}  // namespace
}  // namespace siang::test
